import { useTranslation } from 'react-i18next';
import { DecimalField } from '#components/molecules/fields/DecimalField.jsx';
import { QuantityField } from '#components/molecules/fields/QuantityField.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { ShortageWarning } from '#components/organisms/inventory/ShortageWarning.jsx';
import { WarehouseField } from '#components/organisms/inventory/WarehouseField.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { parseTypedQuantity } from '#hooks/forms/parseTypedQuantity.js';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { useToast } from '#hooks/useToast.js';
import { selectMovementWarehouses } from '#repositories/inventory/warehouseDefaults.js';

const REQUIRED_FIELDS_BY_KIND = {
  count: ['countedQuantity'],
  adjustment: ['quantity', 'reason'],
  transfer: ['destinationWarehouseId', 'quantity'],
};

/** Records a count, an adjustment or a transfer (`kind`). It asks for the part when `partId` is omitted. */
export function StockMovementSheet({ kind, partId, warehouseId, onClose }) {
  const { t } = useTranslation('inventory');
  const { formatPartQuantity } = usePartFormatters();
  const { showSuccess } = useToast();
  const initialWarehouses = selectMovementWarehouses(useRows('warehouse'), useCurrentUser(), { kind, warehouseId });

  function handleSaved() {
    showSuccess(t('movement.saved'));
    onClose();
  }

  const form = useEntityForm({
    entity: 'stockMovement',
    fieldNames: ['kind', 'partId', 'warehouseId', 'reason', ...REQUIRED_FIELDS_BY_KIND[kind]],
    initialValues: { kind, partId, quantity: kind === 'transfer' ? '1' : null, ...initialWarehouses },
    getRequiredFields: () => REQUIRED_FIELDS_BY_KIND[kind],
    onSaved: handleSaved,
  });
  const part = useRow('part', form.values.partId);
  const warehouse = useRow('warehouse', form.values.warehouseId);
  const stocks = useRows('stock', part && { partId: part.id });

  function getWarehouseField(name) {
    const field = form.getField(name);
    const onHand = stocks.find((stock) => stock.warehouseId === field.value)?.onHand;
    const hint = part && field.value && t('movement.currentHint', { quantity: formatPartQuantity(onHand, part.unit) });
    return { ...field, hint, isClearable: false };
  }

  return (
    <FormSheet form={form} title={t(`movement.${kind}.title`)} message={partId && part?.name} onClose={onClose}>
      {!partId && <RecordField entity="part" isClearable={false} {...form.getField('partId')} />}
      <WarehouseField
        {...getWarehouseField('warehouseId')}
        label={t(kind === 'transfer' ? 'movement.source' : 'terms:field.warehouseId')}
      />
      {kind === 'count' && <DecimalField suffix={part?.unit} {...form.getField('countedQuantity')} />}
      {kind === 'adjustment' && (
        <DecimalField
          isSigned
          suffix={part?.unit}
          hint={t('movement.differenceHint')}
          {...form.getField('quantity')}
          label={t('movement.difference')}
        />
      )}
      {kind === 'transfer' && (
        <>
          <WarehouseField {...getWarehouseField('destinationWarehouseId')} />
          <QuantityField unit={part?.unit} {...form.getField('quantity')} />
          {part && warehouse && (
            <ShortageWarning part={part} warehouse={warehouse} quantity={parseTypedQuantity(form.values.quantity)} />
          )}
        </>
      )}
      <TextField
        placeholder={t(kind === 'adjustment' ? 'movement.reasonPlaceholder' : 'common:optional')}
        {...form.getField('reason')}
      />
    </FormSheet>
  );
}
