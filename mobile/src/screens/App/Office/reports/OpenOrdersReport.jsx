import { useTranslation } from 'react-i18next';
import { RowFrame } from '#components/molecules/RowFrame.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { joinDetails } from '#i18n/joinDetails.js';
import { getStatusColor } from '#themes/getStatusColor.js';
import { describeAge } from './describeAge.js';
import { OpenOrdersCard } from './OpenOrdersCard.jsx';
import { ReportBar } from './ReportBar.jsx';
import { ReportScope } from './ReportScope.jsx';

/** The parameters that select the orders behind each of the report's age counts. */
const AGE_RANGES = {
  age0To7Count: { minAgeDays: 0, maxAgeDays: 7 },
  age8To30Count: { minAgeDays: 8, maxAgeDays: 30 },
  age31To90Count: { minAgeDays: 31, maxAgeDays: 90 },
  ageOver90Count: { minAgeDays: 91 },
};

/** Open orders by status and by age. `onOpenDetails` receives the parameters of the pressed row. */
export function OpenOrdersReport({ reportName, data, onOpenDetails }) {
  const { t } = useTranslation('office');
  const report = data.result[reportName];
  const { rows, totals } = report;

  function renderRow(label, detailParams, count, overdueCount = 0) {
    const valueText = joinDetails(
      t('orderCount', { count }),
      overdueCount > 0 && t('reports.overdueCount', { count: overdueCount }),
    );
    return (
      <RowFrame key={label} onPress={() => onOpenDetails(detailParams)}>
        <ReportBar
          label={label}
          valueText={valueText}
          value={count}
          maxValue={totals.orderCount}
          color={detailParams.status && getStatusColor(detailParams.status)}
        />
      </RowFrame>
    );
  }

  return (
    <ScrollContent isRefreshable>
      <ReportScope data={data} reportName={reportName} />
      <OpenOrdersCard report={report} />
      <Section title={t('reports.byStatus')}>
        {rows.map(({ status, orderCount, overdueCount }) =>
          renderRow(t(`terms:value.${status}`), { status }, orderCount, overdueCount),
        )}
      </Section>
      <Section title={t('reports.byAge')}>
        {Object.entries(AGE_RANGES)
          .filter(([countName]) => totals[countName] > 0)
          .map(([countName, range]) => renderRow(describeAge(t, range), range, totals[countName]))}
      </Section>
    </ScrollContent>
  );
}
