import { isEmployee } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { DecimalField } from '#components/molecules/fields/DecimalField.jsx';
import { QuantityField } from '#components/molecules/fields/QuantityField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { ShortageWarning } from '#components/organisms/inventory/ShortageWarning.jsx';
import { WarehouseField } from '#components/organisms/inventory/WarehouseField.jsx';
import { useDeleteAction } from '#components/organisms/useDeleteAction.js';
import { parseTypedQuantity } from '#hooks/forms/parseTypedQuantity.js';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useCompany, useCurrentUser, useRow } from '#hooks/useRows.js';

export function PartUsageSheet({ usage, onClose }) {
  const { t } = useTranslation('inventory');
  const { role } = useCurrentUser();
  const { currency } = useCompany();
  const confirmation = { title: t('usage.deleteTitle'), message: t('usage.deleteMessage') };
  const deleteAction = useDeleteAction('partUsage', usage, confirmation, onClose);
  const form = useEntityForm({
    entity: 'partUsage',
    row: usage,
    fieldNames: ['quantity', 'warehouseId', 'unitPrice'],
    getRequiredFields: () => ['unitPrice'],
    onSaved: onClose,
  });
  const part = useRow('part', usage.partId);
  const warehouse = useRow('warehouse', form.values.warehouseId);

  const deductedQuantity = form.values.warehouseId === usage.warehouseId ? usage.quantity : 0;
  const extraQuantity = parseTypedQuantity(form.values.quantity).minus(deductedQuantity);

  return (
    <FormSheet form={form} title={usage.partName} message={part?.sku} secondaryAction={deleteAction} onClose={onClose}>
      <QuantityField unit={usage.partUnit} hint={t('common:customerSeesThis')} {...form.getField('quantity')} />
      {part && warehouse && <ShortageWarning part={part} warehouse={warehouse} quantity={extraQuantity} />}
      {isEmployee(role) && (
        <WarehouseField isClearable={false} {...form.getField('warehouseId')} label={t('takeFrom')} />
      )}
      {form.hasField('unitPrice') && <DecimalField suffix={currency} {...form.getField('unitPrice')} />}
    </FormSheet>
  );
}
