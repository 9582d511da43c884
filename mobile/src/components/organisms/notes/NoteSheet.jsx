import { useTranslation } from 'react-i18next';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { SwitchField } from '../../molecules/fields/SwitchField.jsx';
import { TextField } from '../../molecules/fields/TextField.jsx';
import { FormSheet } from '../FormSheet.jsx';
import { useDeleteAction } from '../useDeleteAction.js';

/** Edits `note`, or adds one to `workOrderId`. */
export function NoteSheet({ note, workOrderId = note.workOrderId, onClose }) {
  const { t } = useTranslation('workOrders');
  const { role } = useCurrentUser();
  const deleteAction = useDeleteAction('note', note, { title: t('notes.deleteTitle') }, onClose);
  const form = useEntityForm({
    entity: 'note',
    row: note,
    fieldNames: ['workOrderId', 'body', 'isCustomerVisible'],
    initialValues: { workOrderId },
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t(note ? 'notes.edit' : 'notes.new')}
      secondaryAction={deleteAction}
      onClose={onClose}
    >
      <TextField kind="multiline" autoFocus={!note} {...form.getField('body')} label={t('terms:entity.note')} />
      {role !== 'portal' && <SwitchField hint={t('notes.visibleHint')} {...form.getField('isCustomerVisible')} />}
    </FormSheet>
  );
}
