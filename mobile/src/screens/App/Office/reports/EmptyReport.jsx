import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';

export function EmptyReport() {
  const { t } = useTranslation('office');
  return <EmptyState icon="chart-bar" title={t('reports.emptyTitle')} message={t('reports.emptyMessage')} />;
}
