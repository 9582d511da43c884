import { useTranslation } from 'react-i18next';
import { DecimalField } from '#components/molecules/fields/DecimalField.jsx';
import { FieldRow } from '#components/molecules/fields/FieldRow.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useDeleteAction } from '#components/organisms/useDeleteAction.js';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useCompany } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';

/** Edits `charge`, or adds one to `workOrderId`. Closes with its id once it is saved. */
export function ExtraChargeSheet({ charge, workOrderId, onClose }) {
  const { t } = useTranslation('inventory');
  const { database } = useSession().syncClient;
  const { currency } = useCompany();
  const deleteAction = useDeleteAction('extraCharge', charge, { title: t('charge.deleteTitle') }, onClose);
  const form = useEntityForm({
    entity: 'extraCharge',
    row: charge,
    fieldNames: ['workOrderId', 'description', 'partId', 'quantity', 'unitPrice'],
    initialValues: charge ? {} : { workOrderId },
    onSaved: onClose,
  });

  /** The part's name and price fill the fields that are empty or still hold the previous part's. */
  function handlePartChange(partId) {
    const part = database.getRow('part', partId);
    if (!part) return form.setValues({ partId });

    const { description, unitPrice } = form.values;
    const previousPart = database.getRow('part', form.values.partId);
    form.setValues({
      partId,
      description: !description || description === previousPart?.name ? part.name : description,
      unitPrice: Number(unitPrice) === 0 || unitPrice === previousPart?.price ? part.price : unitPrice,
    });
  }

  return (
    <FormSheet form={form} title={t('terms:entity.extraCharge')} secondaryAction={deleteAction} onClose={onClose}>
      <TextField placeholder={t('charge.placeholder')} {...form.getField('description')} />
      <FieldRow>
        <DecimalField {...form.getField('quantity')} />
        <DecimalField suffix={currency} {...form.getField('unitPrice')} />
      </FieldRow>
      <RecordField
        entity="part"
        placeholder={t('common:optional')}
        hint={t('charge.partHint')}
        {...form.getField('partId')}
        onChange={handlePartChange}
      />
    </FormSheet>
  );
}
