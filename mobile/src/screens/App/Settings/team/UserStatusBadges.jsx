import { useTranslation } from 'react-i18next';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { usePendingBadge } from '#hooks/usePendingBadge.js';

export function UserStatusBadges({ user }) {
  const { t } = useTranslation('settings');
  const pendingBadge = usePendingBadge('user', user.id);
  return (
    <BadgeRow
      badges={[
        !user.active && { label: t('team.deactivated') },
        user.active && !user.firstSignedInAt && { tone: 'new', label: t('team.neverSignedIn') },
        pendingBadge,
      ]}
    />
  );
}
