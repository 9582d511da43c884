import { buildCreate, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { serializeQuantity, sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PartPicker } from '#components/organisms/inventory/PartPicker.jsx';
import { PartPickerRow } from '#components/organisms/inventory/PartPickerRow.jsx';
import { useQuantitiesForm } from '#hooks/forms/useQuantitiesForm.js';
import { useInventoryFigures, useReorderSuggestions } from '#hooks/useInventory.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';

/** Adds parts to the draft `purchaseOrderId`, its supplier's low parts first. A part already on it gets more. */
export function AddOrderLinesScreen({ navigation, route }) {
  const { purchaseOrderId } = route.params;
  const { t } = useTranslation('purchasing');
  const { syncClient } = useSession();
  const purchaseOrder = useRow('purchaseOrder', purchaseOrderId);
  const lines = useRows('purchaseOrderLine', { purchaseOrderId });
  const suggestions = useReorderSuggestions(useInventoryFigures(useRows('part')));
  const orderSupplierId = purchaseOrder?.supplierId;

  const suggestedQuantities = useMemo(() => {
    const isSuggested = ({ supplierId, suggestedQty }) =>
      suggestedQty !== '0' && [orderSupplierId, null].includes(supplierId);
    return new Map(suggestions.filter(isSuggested).map(({ part, suggestedQty }) => [part.id, suggestedQty]));
  }, [suggestions, orderSupplierId]);
  const suggestedIds = useMemo(() => [...suggestedQuantities.keys()], [suggestedQuantities]);

  function buildMutation({ id, quantity }) {
    const line = lines.find(({ partId }) => partId === id);
    if (!line) return buildCreate('purchaseOrderLine', { purchaseOrderId, partId: id, qtyOrdered: quantity });
    return buildUpdate('purchaseOrderLine', line, {
      qtyOrdered: serializeQuantity(sumDecimals([line.qtyOrdered, quantity])),
    });
  }

  async function handleSubmit(rows) {
    await syncClient.save(rows.map(buildMutation));
    navigation.goBack();
  }

  const form = useQuantitiesForm({ onSubmit: handleSubmit });
  return (
    <PartPicker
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
