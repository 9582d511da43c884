import { useTranslation } from 'react-i18next';
import { useIsPending } from './useRows.js';

/** Returns the Badge props for a row with changes that the server has not confirmed; null for any other row. */
export function usePendingBadge(entity, id) {
  const { t } = useTranslation();
  return useIsPending(entity, id) ? { tone: 'warning', icon: 'cloud-upload-outline', label: t('waiting') } : null;
}
