import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowFigure } from '#components/molecules/RowFigure.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useRow, useRowsByIds } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';

const KIND_ICONS = {
  adjustment: 'plus-minus-variant',
  count: 'clipboard-list-outline',
  transfer: 'swap-horizontal',
  usage: 'wrench-outline',
  reception: 'truck-delivery-outline',
};

/** One stock change of `part`. A usage opens its work order, and a delivery its purchase order. */
export function MovementRow({ movement, part }) {
  const { kind, quantity, workOrderId, purchaseOrderId } = movement;
  const { t } = useTranslation('inventory');
  const { formatDayTime } = useFormatters();
  const { formatPartQuantity } = usePartFormatters();
  const navigation = useNavigation();
  const warehouses = useRowsByIds('warehouse', [movement.warehouseId, movement.destinationWarehouseId]);
  const author = useRow('user', movement.createdBy);
  const workOrder = useRow('workOrder', workOrderId);
  const purchaseOrder = useRow('purchaseOrder', purchaseOrderId);

  const isIncrease = kind !== 'transfer' && Number(quantity) > 0;
  const isReversal = (kind === 'usage' && isIncrease) || (kind === 'reception' && !isIncrease);
  const subtitleLines = [
    joinDetails(warehouses.map(({ name }) => name).join(' → '), (workOrder ?? purchaseOrder)?.number),
    joinDetails(formatDayTime(movement.occurredAt), author?.name),
  ];
  const note = movement.offsetMovementId ? t('history.offset') : movement.reason;

  function openOrder() {
    if (workOrderId) navigation.navigate('WorkOrder', { workOrderId });
    else navigation.navigate('PurchaseOrder', { purchaseOrderId });
  }

  return (
    <ListRow
      leading={<Icon name={KIND_ICONS[kind]} size={22} />}
      title={t(isReversal ? `history.reversed.${kind}` : `terms:value.${kind}`)}
      subtitle={subtitleLines.join('\n')}
      trailing={
        <RowFigure
          value={`${isIncrease ? '+' : ''}${formatPartQuantity(quantity, part.unit)}`}
          color={isIncrease ? 'success' : 'text'}
          caption={kind === 'count' && t('history.counted', { quantity: formatPartQuantity(movement.countedQuantity) })}
        />
      }
      onPress={workOrderId || purchaseOrderId ? openOrder : undefined}
    >
      {Boolean(note) && <AppText variant="small">{note}</AppText>}
    </ListRow>
  );
}
