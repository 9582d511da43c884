import { WAREHOUSE_KINDS } from '@wrenchbook/domain/inventory/warehouse.js';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { FormSheet } from '../FormSheet.jsx';

/** Edits `warehouse`, or creates one named `initialText`. Closes with its id. */
export function WarehouseSheet({ warehouse, initialText, onClose }) {
  const { t } = useTranslation('inventory');
  const kindOptions = useEnumOptions(WAREHOUSE_KINDS);
  const form = useEntityForm({
    entity: 'warehouse',
    row: warehouse,
    fieldNames: ['name', 'kind', 'address'],
    initialValues: initialText ? { name: initialText } : {},
    onSaved: onClose,
  });

  return (
    <FormSheet form={form} title={t(warehouse ? 'warehouses.edit' : 'warehouses.new')} onClose={onClose}>
      <TextField kind="name" {...form.getField('name')} />
      <ChipsField options={kindOptions} {...form.getField('kind')} />
      <TextField kind="name" hint={t('warehouses.addressHint')} {...form.getField('address')} />
    </FormSheet>
  );
}
