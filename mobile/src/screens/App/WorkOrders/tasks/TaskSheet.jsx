import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '#components/molecules/fields/SwitchField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useDeleteAction } from '#components/organisms/useDeleteAction.js';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useCurrentUser } from '#hooks/useRows.js';

/** Edits `task`, or adds one with `initialValues` (`{ workOrderId, sortIndex }`). */
export function TaskSheet({ task, initialValues, onClose }) {
  const { t } = useTranslation('checklists');
  const { role } = useCurrentUser();
  const confirmation = { title: t('removeTitle', { label: task?.label }), confirmLabel: t('common:remove') };
  const deleteAction = useDeleteAction('workOrderTask', task, confirmation, onClose);
  const form = useEntityForm({
    entity: 'workOrderTask',
    row: task,
    fieldNames: ['workOrderId', 'label', 'required', 'sortIndex'],
    initialValues,
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      secondaryAction={deleteAction}
      onClose={onClose}
    >
      <TextField
        {...form.getField('label')}
        label={t('terms:entity.workOrderTask')}
        hint={t('common:customerSeesThis')}
        autoFocus={!task}
      />
      {isOffice(role) && <SwitchField hint={t('requiredHint')} {...form.getField('required')} />}
    </FormSheet>
  );
}
