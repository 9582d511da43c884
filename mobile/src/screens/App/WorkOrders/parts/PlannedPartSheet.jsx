import { useTranslation } from 'react-i18next';
import { QuantityField } from '#components/molecules/fields/QuantityField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useDeleteAction } from '#components/organisms/useDeleteAction.js';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useRow } from '#hooks/useRows.js';

export function PlannedPartSheet({ plannedPart, onClose }) {
  const { t } = useTranslation('inventory');
  const part = useRow('part', plannedPart.partId);
  const confirmation = {
    title: t('planned.removeTitle'),
    message: t('planned.removeMessage'),
    confirmLabel: t('common:remove'),
  };
  const deleteAction = useDeleteAction('plannedPart', plannedPart, confirmation, onClose);
  const form = useEntityForm({ entity: 'plannedPart', row: plannedPart, fieldNames: ['qty'], onSaved: onClose });

  return (
    <FormSheet
      form={form}
      title={part?.name}
      message={t('planned.title')}
      secondaryAction={deleteAction}
      onClose={onClose}
    >
      <QuantityField unit={part?.unit} {...form.getField('qty')} />
    </FormSheet>
  );
}
