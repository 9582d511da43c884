import { useTranslation } from 'react-i18next';
import { Panel } from '#components/atoms/Panel.jsx';
import { StatRow } from '#components/molecules/StatRow.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';

export function HoursTotals({ totals: { workedHours, billableHours, billablePercent } }) {
  const { t } = useTranslation('office');
  const { formatHours } = useFormatters();

  return (
    <Panel>
      <StatRow
        stats={[
          { label: t('reports.worked'), value: formatHours(workedHours) },
          { label: t('reports.billable'), value: formatHours(billableHours) },
          billablePercent !== null && {
            label: t('reports.billableShare'),
            value: t('reports.percent', { value: billablePercent }),
            color: 'success',
          },
        ]}
      />
    </Panel>
  );
}
