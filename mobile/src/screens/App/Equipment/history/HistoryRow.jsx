import { useNavigation } from '@react-navigation/native';
import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { StatusBadge } from '#components/atoms/StatusBadge.jsx';
import { RowFrame } from '#components/molecules/RowFrame.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { getHistoryInstant, summarizeWork } from '#repositories/workOrders/workHistory.js';
import { spacing } from '#themes/layout.js';
import { WorkSummarySheet } from './WorkSummarySheet.jsx';

function SummaryRow({ summary, onPress }) {
  const { t } = useTranslation('equipment');
  const { formatDay, formatQuantity } = useFormatters();
  const { number, status, hours, parts, workPerformed } = summary;
  const subtitle = joinDetails(
    number ?? t('workOrders:pendingNumber'),
    formatDay(getHistoryInstant(summary)),
    Number(hours) > 0 && formatQuantity(hours, 'h'),
    parts.length > 0 && t('history.partCount', { count: parts.length }),
  );

  return (
    <RowFrame trailing={null} onPress={onPress}>
      <Row style={styles.titleRow}>
        <AppText weight="medium" numberOfLines={2} style={styles.title}>
          {getWorkOrderTitle(summary)}
        </AppText>
        <StatusBadge status={status} />
      </Row>
      <AppText variant="small" color="textSecondary">
        {subtitle}
      </AppText>
      {workPerformed.length > 0 && (
        <AppText variant="small" numberOfLines={2} style={styles.workPerformed}>
          {joinDetails(...workPerformed)}
        </AppText>
      )}
    </RowFrame>
  );
}

/** An entry of `useEquipmentHistory`. One whose work order is not on the device opens its summary first. */
export function HistoryRow({ entry }) {
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const filter = { workOrderId: entry.id };
  const laborEntries = useRows('laborEntry', filter);
  const partUsages = useRows('partUsage', filter);
  const openWorkOrder = () => navigation.push('WorkOrder', filter);

  async function showSummary() {
    if (await showOverlay(WorkSummarySheet, { summary: entry })) openWorkOrder();
  }

  if (entry.workPerformed) return <SummaryRow summary={entry} onPress={showSummary} />;
  return <SummaryRow summary={summarizeWork(entry, laborEntries, partUsages)} onPress={openWorkOrder} />;
}

const styles = StyleSheet.create({
  titleRow: { alignItems: 'flex-start' },
  title: { flex: 1 },
  workPerformed: { marginTop: spacing.xs },
});
