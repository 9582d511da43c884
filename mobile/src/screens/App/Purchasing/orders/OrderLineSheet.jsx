import { useTranslation } from 'react-i18next';
import { DecimalField } from '#components/molecules/fields/DecimalField.jsx';
import { QuantityField } from '#components/molecules/fields/QuantityField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useDeleteAction } from '#components/organisms/useDeleteAction.js';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useCompany } from '#hooks/useRows.js';

export function OrderLineSheet({ line, part, numbers, onClose }) {
  const { t } = useTranslation('purchasing');
  const { currency } = useCompany();
  const confirmation = { title: t('lines.removeTitle'), message: part.name, confirmLabel: t('common:remove') };
  const deleteAction = useDeleteAction('purchaseOrderLine', line, confirmation, onClose);
  const form = useEntityForm({
    entity: 'purchaseOrderLine',
    row: line,
    fieldNames: ['qtyOrdered', 'unitCost'],
    getRequiredFields: () => ['unitCost'],
    onSaved: onClose,
  });

  return (
    <FormSheet form={form} title={part.name} message={numbers} secondaryAction={deleteAction} onClose={onClose}>
      <QuantityField unit={part.unit} {...form.getField('qtyOrdered')} />
      <DecimalField suffix={currency} {...form.getField('unitCost')} />
    </FormSheet>
  );
}
