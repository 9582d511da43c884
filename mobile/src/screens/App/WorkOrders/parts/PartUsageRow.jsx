import { calculateLineAmount } from '@wrenchbook/domain/values/decimals.js';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowFigure } from '#components/molecules/RowFigure.jsx';
import { useCustomFieldLines } from '#hooks/formatting/useCustomFieldLines.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { isOwnerOrOffice } from '#repositories/users.js';
import { PartUsageSheet } from './PartUsageSheet.jsx';

export function PartUsageRow({ usage, canEdit, hasPrices }) {
  const { formatAmount, formatPartQuantity } = usePartFormatters();
  const user = useCurrentUser();
  const showOverlay = useOverlay();
  const part = useRow('part', usage.partId);
  const warehouse = useRow('warehouse', usage.warehouseId);
  const technician = useRow('user', usage.technicianId);

  const isOwn = usage.technicianId === user.id;
  const isEditable = canEdit && isOwnerOrOffice(user, usage.technicianId);
  const amount = hasPrices && formatAmount(calculateLineAmount(usage.quantity, usage.unitPrice));
  const customFieldLines = useCustomFieldLines('partUsage', usage);

  return (
    <ListRow
      title={usage.partName}
      subtitle={[joinDetails(part?.sku, warehouse?.name, !isOwn && technician?.name), ...customFieldLines].join('\n')}
      trailing={<RowFigure value={formatPartQuantity(usage.quantity, usage.partUnit)} caption={amount} />}
      onPress={isEditable ? () => showOverlay(PartUsageSheet, { usage }) : undefined}
    />
  );
}
