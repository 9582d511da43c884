import { useTranslation } from 'react-i18next';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { SwitchField } from '../../molecules/fields/SwitchField.jsx';
import { TextField } from '../../molecules/fields/TextField.jsx';
import { FormSheet } from '../FormSheet.jsx';
import { useConfirmedDelete } from '../useConfirmedDelete.js';

/** Edits `note`, or adds one to `workOrderId`. */
export function NoteSheet({ note, workOrderId = note.workOrderId, onClose }) {
  const { t } = useTranslation('workOrders');
  const { role } = useCurrentUser();
  const deleteConfirmed = useConfirmedDelete();
  const form = useEntityForm({
    entity: 'note',
    row: note,
    fieldNames: ['workOrderId', 'body', 'isCustomerVisible'],
    initialValues: { workOrderId },
    onSaved: onClose,
  });

  async function handleDelete() {
    if (await deleteConfirmed('note', note.id, { title: t('notes.deleteTitle') })) onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t(note ? 'notes.edit' : 'notes.new')}
      secondaryAction={note && { label: t('common:delete'), variant: 'danger', onPress: handleDelete }}
      onClose={onClose}
    >
      <TextField kind="multiline" autoFocus={!note} {...form.getField('body')} label={t('terms:entity.note')} />
      {role !== 'portal' && <SwitchField hint={t('notes.visibleHint')} {...form.getField('isCustomerVisible')} />}
    </FormSheet>
  );
}
