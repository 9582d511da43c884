import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { RowFrame } from '#components/molecules/RowFrame.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { StatRow } from '#components/molecules/StatRow.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { EmptyReport } from './EmptyReport.jsx';
import { HoursTotals } from './HoursTotals.jsx';
import { ReportBar, ReportBarLegend } from './ReportBar.jsx';
import { ReportScope } from './ReportScope.jsx';
import { useReportBars } from './useReportBars.js';
import { MAX_REPORT_ROW_COUNT } from './useReports.js';

function PartsTotals({ totals: { partCount, amount, cost, currency } }) {
  const { t } = useTranslation('office');
  const { formatMoney, formatNumber } = useFormatters();

  return (
    <Panel>
      <StatRow
        stats={[
          { label: t('reports.value'), value: formatMoney(amount, currency) },
          { label: t('reports.cost'), value: formatMoney(cost, currency) },
          { label: t('reports.differentParts'), value: formatNumber(partCount) },
        ]}
      />
    </Panel>
  );
}

/** An hours or parts report: its totals and a bar per row. `onOpenDetails` receives the pressed row's parameters. */
export function BarReport({ reportName, data, onOpenDetails }) {
  const { t } = useTranslation('office');
  const { rows, totals } = data.result[reportName];
  const items = useReportBars(reportName, rows);

  const summary =
    reportName === 'parts-usage' ? (
      <PartsTotals totals={totals} />
    ) : (
      <>
        <HoursTotals totals={totals} />
        <ReportBarLegend label={t('reports.billable')} baseLabel={t('reports.worked')} />
      </>
    );

  function renderItem({ barProps, note, detailParams }) {
    // A row without details keeps the chevron's space, so that all bars have one scale.
    const chevron = <Icon name="chevron-right" color={detailParams ? 'textSecondary' : 'transparent'} />;
    return (
      <RowGroup>
        <RowFrame trailing={chevron} onPress={detailParams && (() => onOpenDetails(detailParams))}>
          <Column gap="xs">
            <ReportBar {...barProps} />
            <AppText variant="small" color="textSecondary">
              {note}
            </AppText>
          </Column>
        </RowFrame>
      </RowGroup>
    );
  }

  return (
    <RecordList
      items={items}
      renderItem={renderItem}
      header={
        <>
          <ReportScope data={data} reportName={reportName} />
          {rows.length > 0 && summary}
        </>
      }
      empty={<EmptyReport />}
      footer={
        rows.length === MAX_REPORT_ROW_COUNT && (
          <InlineMessage tone="neutral" message={t('reports.firstRows', { count: rows.length })} />
        )
      }
    />
  );
}
