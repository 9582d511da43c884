import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useAmountsFormatter } from '#hooks/formatting/useAmountsFormatter.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { BillingSummaryRow } from './BillingSummaryRow.jsx';
import { HoursTotals } from './HoursTotals.jsx';
import { OpenOrdersCard } from './OpenOrdersCard.jsx';
import { ReportBar, ReportBarLegend } from './ReportBar.jsx';
import { ReportCard } from './ReportCard.jsx';
import { ReportScope } from './ReportScope.jsx';
import { useReportBars } from './useReportBars.js';

const MAX_BAR_COUNT = 6;

/** The main figures of each report in the `data` of `useReports`. `onOpenReport` receives a report's name. */
export function ReportsOverview({ data, onOpenReport }) {
  const { t } = useTranslation('office');
  const formatAmounts = useAmountsFormatter();
  const reports = data.result;
  const bars = useReportBars('technician-hours', reports['technician-hours'].rows.slice(0, MAX_BAR_COUNT));
  const partsTotals = reports['parts-usage'].totals;

  return (
    <>
      <ReportScope data={data} reportName="technician-hours" />
      <HoursTotals totals={reports['technician-hours'].totals} />
      <ReportCard title={t('reports.name.technician-hours')} onPress={() => onOpenReport('technician-hours')}>
        {bars.map(({ id, barProps }) => (
          <ReportBar key={id} {...barProps} />
        ))}
        {bars.length > 0 ? (
          <ReportBarLegend label={t('reports.billable')} baseLabel={t('reports.worked')} />
        ) : (
          <AppText color="textSecondary">{t('reports.noHours')}</AppText>
        )}
      </ReportCard>
      <OpenOrdersCard report={reports['open-orders']} onPress={() => onOpenReport('open-orders')} />
      <RowGroup>
        <ListRow
          title={t('reports.name.billable-hours')}
          subtitle={joinDetails(t('reports.perCustomer'), formatAmounts(reports['billable-hours'].totals.amounts))}
          onPress={() => onOpenReport('billable-hours')}
        />
        <ListRow
          title={t('reports.name.parts-usage')}
          subtitle={joinDetails(
            t('reports.partCount', { count: partsTotals.partCount }),
            partsTotals.partCount > 0 && formatAmounts([partsTotals]),
          )}
          onPress={() => onOpenReport('parts-usage')}
        />
        <BillingSummaryRow />
      </RowGroup>
    </>
  );
}
