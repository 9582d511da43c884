import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.jsx';

export function NoMatches({ action }) {
  const { t } = useTranslation();
  return <EmptyState icon="magnify" title={t('noMatches.title')} message={t('noMatches.message')} action={action} />;
}
