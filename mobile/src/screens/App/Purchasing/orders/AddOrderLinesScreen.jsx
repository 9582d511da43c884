import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PartPickerScreen } from '#components/organisms/inventory/PartPickerScreen.jsx';
import { PartPickerRow } from '#components/organisms/inventory/PartPickerRow.jsx';
import { usePartLinesForm } from '#hooks/forms/usePartLinesForm.js';
import { useInventoryFigures, useReorderSuggestions } from '#hooks/inventory/useInventory.js';
import { useRow, useRows } from '#hooks/useRows.js';

/** Adds parts to the draft `purchaseOrderId`, its supplier's low parts first. */
export function AddOrderLinesScreen({ route }) {
  const { purchaseOrderId } = route.params;
  const { t } = useTranslation('purchasing');
  const purchaseOrder = useRow('purchaseOrder', purchaseOrderId);
  const suggestions = useReorderSuggestions(useInventoryFigures(useRows('part')));
  const orderSupplierId = purchaseOrder?.supplierId;

  const suggestedQuantities = useMemo(() => {
    const isSuggested = ({ supplierId, suggestedQty }) =>
      suggestedQty !== '0' && [orderSupplierId, null].includes(supplierId);
    return new Map(suggestions.filter(isSuggested).map(({ part, suggestedQty }) => [part.id, suggestedQty]));
  }, [suggestions, orderSupplierId]);
  const suggestedIds = useMemo(() => [...suggestedQuantities.keys()], [suggestedQuantities]);
  const form = usePartLinesForm('purchaseOrderLine', 'qtyOrdered', { purchaseOrderId });

  return (
    <PartPickerScreen
      form={form}
      title={t('lines.add')}
      subtitle={purchaseOrder?.number}
      submitLabel={t('inventory:usage.submit', { count: form.enteredIds.length })}
      suggestedIds={suggestedIds}
      suggestedTitle={t('inventory:figure.toOrder')}
      renderPart={(part) => (
        <PartPickerRow form={form} part={part} initialQuantity={suggestedQuantities.get(part.id)} />
      )}
    />
  );
}
