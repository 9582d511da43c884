import { useNavigation } from '@react-navigation/native';
import { buildCreate, buildDelete } from '@wrenchbook/domain/mutations/buildMutations.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useCustomFieldDefinitions } from '#hooks/forms/useCustomFieldDefinitions.js';
import { useOnHand, useSourceWarehouse } from '#hooks/inventory/useInventory.js';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { useToast } from '#hooks/useToast.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { sizes, spacing } from '#themes/layout.js';
import { PlannedPartSheet } from './PlannedPartSheet.jsx';

/** Records the remaining quantity as used. The picker opens instead when the usage needs more input. */
function RecordUsageButton({ plannedPart, part, warehouse, onHand }) {
  const { id, workOrderId, partId, remainingQty } = plannedPart;
  const { t } = useTranslation('inventory');
  const { formatPartQuantity } = usePartFormatters();
  const { showSuccess } = useToast();
  const navigation = useNavigation();
  const save = useSave();
  const hasRequiredFields = useCustomFieldDefinitions('partUsage').some(({ required }) => required);

  const [recordUsage] = useAsyncAction(async () => {
    if (!warehouse || hasRequiredFields) return navigation.navigate('AddParts', { workOrderId, plannedPartId: id });

    const mutation = buildCreate('partUsage', {
      workOrderId,
      partId,
      warehouseId: warehouse.id,
      quantity: remainingQty,
    });
    if (!(await save(mutation))) return;
    const quantity = formatPartQuantity(onHand.minus(remainingQty), part.unit);
    const undoAction = { label: t('common:undo'), onPress: () => save(buildDelete('partUsage', mutation.rowId)) };
    showSuccess(t('planned.usedMessage', { warehouse: warehouse.name, quantity }), undoAction);
  });

  return (
    <ActionButton
      variant="outlined"
      style={styles.usageButton}
      label={t('planned.use')}
      aria-label={t('planned.useNamed', { name: part.name })}
      onPress={recordUsage}
    />
  );
}

export function PlannedPartRow({ plannedPart, workOrder, canEdit }) {
  const { partId, qty, remainingQty } = plannedPart;
  const { t } = useTranslation('inventory');
  const { formatOnHand, formatPartQuantity } = usePartFormatters();
  const { role } = useCurrentUser();
  const showOverlay = useOverlay();
  const part = useRow('part', partId);
  const warehouse = useSourceWarehouse();
  const onHand = useOnHand(partId, warehouse?.id);
  if (!part) return null;

  const isNeeded = remainingQty !== '0';
  const isShort = isNeeded && onHand.lt(remainingQty);
  const canUse = canEdit && isNeeded;
  const describeQuantity = (key, quantity) => t(key, { quantity: formatPartQuantity(quantity, part.unit) });
  const subtitle = joinDetails(
    describeQuantity('planned.quantity', qty),
    isNeeded && remainingQty !== qty && describeQuantity('planned.remaining', remainingQty),
    isNeeded && formatOnHand(onHand, part.unit, warehouse),
  );
  const isEditable = canEdit && canWrite(role, 'plannedPart', 'update');

  return (
    <ListRow
      title={part.name}
      subtitle={subtitle}
      trailing={isOpen(workOrder) && !isNeeded ? <Badge tone="success" icon="check" label={t('planned.used')} /> : null}
      accessory={
        canUse && <RecordUsageButton plannedPart={plannedPart} part={part} warehouse={warehouse} onHand={onHand} />
      }
      onPress={isEditable ? () => showOverlay(PlannedPartSheet, { plannedPart }) : undefined}
    >
      <BadgeRow badges={[isShort && { tone: 'warning', icon: 'alert-outline', label: t('planned.notEnough') }]} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ usageButton: { minHeight: sizes.touchTarget, marginVertical: spacing.sm } });
