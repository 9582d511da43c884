import { useTranslation } from 'react-i18next';
import { Avatar } from '#components/atoms/Avatar.jsx';
import { ListCard } from '#components/molecules/ListCard.jsx';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { UserStatusBadges } from './UserStatusBadges.jsx';

export function UserCard({ user, onPress }) {
  const { t } = useTranslation('settings');
  const isSelf = useCurrentUser().id === user.id;
  const customer = useRow('customer', user.customerId);
  const warehouse = useRow('warehouse', user.defaultWarehouseId);
  return (
    <ListCard
      leading={<Avatar name={user.name} size={40} />}
      title={user.name}
      titleLines={onPress ? 2 : undefined}
      subtitle={joinDetails(customer?.name ?? t(`terms:value.${user.role}`), warehouse?.name, isSelf && t('team.you'))}
      onPress={onPress}
    >
      <UserStatusBadges user={user} />
    </ListCard>
  );
}
