import { STATUS_TONES } from '@wrenchbook/domain/branding/colorTokens.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '#components/atoms/Column.jsx';
import { StatRow } from '#components/molecules/StatRow.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useAppTheme } from '#hooks/useTheme.js';
import { getStatusColor } from '#themes/getStatusColor.js';
import { resolveColor } from '#themes/resolveColor.js';
import { ReportCard } from './ReportCard.jsx';

/** The number of open orders, over a bar that is split by status. */
export function OpenOrdersCard({ report: { rows, totals }, onPress }) {
  const { t } = useTranslation('office');
  const { formatNumber } = useFormatters();
  const { colors } = useAppTheme();
  const stats = rows.map(({ status, orderCount }) => ({
    label: t(`terms:value.${status}`),
    value: formatNumber(orderCount),
    color: STATUS_TONES[status],
  }));

  return (
    <ReportCard title={t('reports.openCount', { count: totals.orderCount })} onPress={onPress}>
      {rows.length > 0 && (
        <>
          <View style={styles.bar} aria-hidden>
            {rows.map(({ status, orderCount }) => (
              <Column
                key={status}
                flex={orderCount}
                style={[styles.segment, { backgroundColor: resolveColor(colors, getStatusColor(status)) }]}
              />
            ))}
          </View>
          <StatRow stats={stats} />
        </>
      )}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 4, height: 12, borderRadius: 4 },
});
