import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PartPickerScreen } from '#components/organisms/inventory/PartPickerScreen.jsx';
import { PartPickerRow } from '#components/organisms/inventory/PartPickerRow.jsx';
import { ShortageWarning } from '#components/organisms/inventory/ShortageWarning.jsx';
import { WarehouseSelector } from '#components/organisms/inventory/WarehouseSelector.jsx';
import { parseTypedQuantity } from '#hooks/forms/parseTypedQuantity.js';
import { useQuantitiesForm } from '#hooks/forms/useQuantitiesForm.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';
import { selectCounterpartWarehouse } from '#repositories/inventory/warehouseDefaults.js';

/** Transfers any number of parts into `warehouseId`. Those that it has run out of are suggested first. */
export function RestockScreen({ navigation, route }) {
  const { warehouseId: destinationWarehouseId } = route.params;
  const { t } = useTranslation('inventory');
  const { syncClient } = useSession();
  const { showSuccess } = useToast();
  const warehouses = useRows('warehouse');
  const destination = useRow('warehouse', destinationWarehouseId);
  const destinationStocks = useRows('stock', { warehouseId: destinationWarehouseId });
  const [chosenSourceId, setChosenSourceId] = useState(null);
  const source = useRow('warehouse', chosenSourceId) ?? selectCounterpartWarehouse(warehouses, destinationWarehouseId);
  const suggestedIds = useMemo(() => {
    const isArchived = (partId) => syncClient.database.getRow('part', partId)?.archivedAt;
    const depletedStocks = destinationStocks.filter(({ onHand, partId }) => Number(onHand) <= 0 && !isArchived(partId));
    return depletedStocks.map(({ partId }) => partId);
  }, [syncClient, destinationStocks]);

  async function handleSubmit(rows) {
    const transfer = { kind: 'transfer', warehouseId: source?.id, destinationWarehouseId };
    await syncClient.save(
      rows.map(({ id, quantity }) => buildCreate('stockMovement', { ...transfer, partId: id, quantity })),
    );
    showSuccess(t('movement.saved'));
    navigation.goBack();
  }

  const form = useQuantitiesForm({ onSubmit: handleSubmit });
  const renderPart = (part) => (
    <PartPickerRow form={form} part={part} warehouse={source}>
      {source && (
        <ShortageWarning
          part={part}
          warehouse={source}
          quantity={parseTypedQuantity(form.values.quantities[part.id])}
        />
      )}
    </PartPickerRow>
  );

  return (
    <PartPickerScreen
      form={form}
      title={t('restock.action')}
      subtitle={destination?.name}
      submitLabel={t('restock.submit', { count: form.enteredIds.length })}
      warehouse={source}
      suggestedIds={suggestedIds}
      suggestedTitle={t('restock.suggested', { name: destination?.name })}
      header={
        <WarehouseSelector
          label={t('takeFrom')}
          warehouse={source}
          isSelectable={({ id }) => id !== destinationWarehouseId}
          onChange={setChosenSourceId}
        />
      }
      renderPart={renderPart}
    />
  );
}
