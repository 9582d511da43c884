import { useTranslation } from 'react-i18next';
import { BarcodeField } from '#components/molecules/fields/BarcodeField.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { CreatableRecordField } from '../CreatableRecordField.jsx';
import { FormSheet } from '../FormSheet.jsx';
import { useDeleteAction } from '../useDeleteAction.js';

/** Edits `supplierPart`, or adds a number for `partId` or from `supplierId`. */
export function SupplierPartSheet({ supplierPart, partId, supplierId, onClose }) {
  const { t } = useTranslation('purchasing');
  const deleteAction = useDeleteAction('supplierPart', supplierPart, { title: t('numbers.deleteTitle') }, onClose);
  const form = useEntityForm({
    entity: 'supplierPart',
    row: supplierPart,
    fieldNames: ['supplierId', 'partId', 'supplierSku'],
    initialValues: supplierPart ? {} : { partId, supplierId },
    onSaved: onClose,
  });

  return (
    <FormSheet form={form} title={t('terms:entity.supplierPart')} secondaryAction={deleteAction} onClose={onClose}>
      {!supplierId && <CreatableRecordField entity="supplier" isClearable={false} {...form.getField('supplierId')} />}
      {!partId && <RecordField entity="part" isClearable={false} {...form.getField('partId')} />}
      <BarcodeField hint={t('numbers.hint')} {...form.getField('supplierSku')} />
    </FormSheet>
  );
}
