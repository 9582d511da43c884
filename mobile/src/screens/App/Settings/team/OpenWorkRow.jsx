import { useTranslation } from 'react-i18next';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { joinDetails } from '#i18n/joinDetails.js';

export function OpenWorkRow({ openWork: { workOrders, visits }, ...rowProps }) {
  const { t } = useTranslation('settings');
  const counts = joinDetails(
    workOrders.length > 0 && t('team.workOrderCount', { count: workOrders.length }),
    visits.length > 0 && t('team.visitCount', { count: visits.length }),
  );
  return (
    <DetailRow
      icon="clipboard-text-outline"
      label={t('team.openWork')}
      value={counts || t('team.noOpenWork')}
      {...rowProps}
    />
  );
}
