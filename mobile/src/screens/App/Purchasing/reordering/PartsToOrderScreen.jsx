import { createRequiredError } from '@wrenchbook/domain/errors/DomainError.js';
import { buildDraftOrderMutations } from '@wrenchbook/domain/purchasing/reordering.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { CreateRecordSheet } from '#components/organisms/CreateRecordSheet.jsx';
import { DiscardGuard } from '#components/organisms/DiscardGuard.jsx';
import { GroupedList } from '#components/organisms/GroupedList.jsx';
import { WarehouseSelector } from '#components/organisms/inventory/WarehouseSelector.jsx';
import { PickerSheet } from '#components/organisms/PickerSheet.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useQuantitiesForm } from '#hooks/forms/useQuantitiesForm.js';
import { useInventoryFigures, useReorderSuggestions } from '#hooks/inventory/useInventory.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';
import { selectMainWarehouse } from '#repositories/inventory/warehouseDefaults.js';
import { splitIntoSections } from '#repositories/listSections.js';
import { listRecordOptions } from '#repositories/recordOptions.js';
import { sortByText } from '#repositories/sortByText.js';
import { SuggestionRow } from './SuggestionRow.jsx';

const NO_SUPPLIER_SECTION_ID = 'noSupplier';

/** Turns the "to order" figures into one draft purchase order per supplier. */
export function PartsToOrderScreen({ navigation }) {
  const { t } = useTranslation('purchasing');
  const { syncClient } = useSession();
  const { showSuccess } = useToast();
  const showOverlay = useOverlay();
  const suppliers = sortByText(useRows('supplier'));
  const warehouses = useRows('warehouse');
  const [chosenWarehouseId, setChosenWarehouseId] = useState(null);
  const warehouse = useRow('warehouse', chosenWarehouseId) ?? selectMainWarehouse(warehouses);
  const currentSuggestions = useReorderSuggestions(useInventoryFigures(useRows('part')));
  // The list stays as it was opened, so that no row appears or disappears while the user edits it.
  const [suggestions, setSuggestions] = useState(() =>
    sortByText(currentSuggestions, ({ part }) => part.name).map((suggestion) => ({
      ...suggestion,
      id: suggestion.part.id,
    })),
  );
  const supplierIdsByPartId = new Map(suggestions.map(({ id, supplierId }) => [id, supplierId]));
  const countOrders = (partIds) => new Set(partIds.map((id) => supplierIdsByPartId.get(id))).size;

  async function handleSubmit(rows) {
    if (!warehouse) throw createRequiredError('receiveWarehouseId');
    const lines = rows.map(({ id, quantity }) => ({
      supplierId: supplierIdsByPartId.get(id),
      partId: id,
      qtyOrdered: quantity,
    }));
    await syncClient.save(buildDraftOrderMutations(lines, warehouse));
    showSuccess(t('reorder.created', { count: countOrders(rows.map(({ id }) => id)) }));
    navigation.popTo('Tabs', { screen: 'Inventory', params: { view: 'orders' } });
  }

  const initialEntries = suggestions
    .filter(({ supplierId }) => supplierId)
    .map(({ id, suggestedQty }) => [id, suggestedQty]);
  const form = useQuantitiesForm({ initialQuantities: Object.fromEntries(initialEntries), onSubmit: handleSubmit });

  async function chooseSupplier({ id, suggestedQty }) {
    const supplierId = await showOverlay(PickerSheet, {
      title: t('terms:field.supplierId'),
      options: listRecordOptions(syncClient.database, 'supplier'),
      creation: { label: t('common:createRecord.supplier'), Sheet: CreateRecordSheet, props: { entity: 'supplier' } },
    });
    if (!supplierId) return;
    setSuggestions(
      suggestions.map((suggestion) => (suggestion.id === id ? { ...suggestion, supplierId } : suggestion)),
    );
    form.getQuantityField(id).onChange(suggestedQty);
  }

  const sectionIds = [NO_SUPPLIER_SECTION_ID, ...suppliers.map(({ id }) => id)];
  const submitAction = {
    label: t('reorder.submit', { count: countOrders(form.enteredIds) }),
    disabled: initialEntries.length === 0,
    isLoading: form.isSubmitting,
    onPress: form.submit,
  };

  return (
    <Screen isModal hasBanner={false} title={t('reorder.title')} primaryAction={submitAction}>
      <DiscardGuard isDirty={form.isDirty} hasUnsavedChanges={form.hasUnsavedChanges} />
      <GroupedList
        sections={splitIntoSections(suggestions, sectionIds, ({ supplierId }) => supplierId ?? NO_SUPPLIER_SECTION_ID)}
        getSectionTitle={(sectionId) => suppliers.find(({ id }) => id === sectionId)?.name ?? t('reorder.noSupplier')}
        renderEntry={(suggestion) => (
          <SuggestionRow
            suggestion={suggestion}
            field={form.getQuantityField(suggestion.id)}
            onChooseSupplier={() => chooseSupplier(suggestion)}
          />
        )}
        header={<WarehouseSelector label={t('goesInto')} warehouse={warehouse} onChange={setChosenWarehouseId} />}
        footer={
          <AppText variant="small" color="textSecondary">
            {t('reorder.footer')}
          </AppText>
        }
      />
    </Screen>
  );
}
