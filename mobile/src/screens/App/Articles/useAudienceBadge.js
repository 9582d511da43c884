import { isEmployee } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '#hooks/useRows.js';

const BADGES = {
  staff: { icon: 'lock-outline', tone: 'neutral' },
  subcontractors: { icon: 'account-hard-hat-outline', tone: 'info' },
  everyone: { icon: 'earth', tone: 'success' },
};

/** Returns the Badge props that tell staff who can read an article; null for other readers. */
export function useAudienceBadge(audience) {
  const { t } = useTranslation('terms');
  const { role } = useCurrentUser();
  return isEmployee(role) ? { label: t(`value.${audience}`), ...BADGES[audience] } : null;
}
