import { useTranslation } from 'react-i18next';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { useIsPending } from '#hooks/useRows.js';

export function UserStatusBadges({ user }) {
  const { t } = useTranslation('settings');
  const isPending = useIsPending('user', user.id);
  return (
    <BadgeRow
      badges={[
        !user.active && { label: t('team.deactivated') },
        user.active && !user.firstSignedInAt && { tone: 'new', label: t('team.neverSignedIn') },
        isPending && { tone: 'warning', icon: 'cloud-upload-outline', label: t('common:waiting') },
      ]}
    />
  );
}
