import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowFigure } from '#components/molecules/RowFigure.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useDeleteAction } from '#components/organisms/useDeleteAction.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useOrderLines } from '#hooks/inventory/useOrderLines.js';
import { useCurrentUser } from '#hooks/useRows.js';

/** What arrived in `reception`, with Undo for the roles that may delete it. Other props go to Sheet. */
export function DeliverySheet({ reception, purchaseOrder, onClose, ...sheetProps }) {
  const { t } = useTranslation('purchasing');
  const { formatPartQuantity } = usePartFormatters();
  const { role } = useCurrentUser();
  const entries = useOrderLines(purchaseOrder);
  const confirmation = {
    title: t('deliveries.undoTitle'),
    message: t(purchaseOrder.shipToKind === 'customer' ? 'deliveries.undoCustomerMessage' : 'deliveries.undoMessage'),
    confirmLabel: t('deliveries.undo'),
  };
  const undoAction = useDeleteAction('reception', reception, confirmation, onClose);

  function renderLine({ line, part, numbers }) {
    const quantities = reception.lines.filter(({ poLineId }) => poLineId === line.id).map(({ qty }) => qty);
    if (quantities.length === 0) return null;
    const trailing = <RowFigure value={formatPartQuantity(sumDecimals(quantities), part.unit)} />;
    return <ListRow key={line.id} title={part.name} subtitle={numbers} trailing={trailing} />;
  }

  return (
    <Sheet primaryAction={canWrite(role, 'reception', 'delete') && undoAction} onDismiss={onClose} {...sheetProps}>
      <RowGroup>{entries.map(renderLine)}</RowGroup>
    </Sheet>
  );
}
