import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { calculateOrderTotal } from '@wrenchbook/domain/purchasing/calculateOrderTotal.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { StatusBadge } from '#components/atoms/StatusBadge.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useRowsWithParts } from '#hooks/inventory/useRowsWithParts.js';
import { useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { spacing } from '#themes/layout.js';

/** `onOpen` receives the purchase order's id. */
export const PurchaseOrderCard = memo(function PurchaseOrderCard({ purchaseOrder, isSelected, onOpen }) {
  const { id, number, status, supplierId, sentAt, createdAt } = purchaseOrder;
  const { t } = useTranslation('purchasing');
  const { formatDay } = useFormatters();
  const { formatAmount } = usePartFormatters();
  const hasCosts = canRead(useCurrentUser().role, 'purchaseOrderLine', 'unitCost');
  const supplier = useRow('supplier', supplierId);
  const lines = useRows('purchaseOrderLine', { purchaseOrderId: id });
  const partNames = useRowsWithParts(lines).map(({ part }) => part.name);

  return (
    <Panel isSelected={isSelected} onPress={() => onOpen(id)} style={styles.card}>
      <Row>
        <AppText variant="label" color="textSecondary" style={styles.text}>
          {number ?? t('workOrders:pendingNumber')}
        </AppText>
        <StatusBadge status={status} />
      </Row>
      <AppText variant="title" numberOfLines={2}>
        {supplier?.name}
      </AppText>
      <AppText color="textSecondary" numberOfLines={1}>
        {partNames.join(', ') || t('orders.noLines')}
      </AppText>
      <Row style={styles.footer}>
        <Icon name="calendar-blank-outline" size={18} />
        <AppText variant="small" color="textSecondary" style={styles.text}>
          {joinDetails(formatDay(sentAt ?? createdAt), t('inventory:partCount', { count: lines.length }))}
        </AppText>
        {hasCosts && <AppText weight="semibold">{formatAmount(calculateOrderTotal(lines))}</AppText>}
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md },
  text: { flex: 1 },
  footer: { marginTop: spacing.sm },
});
