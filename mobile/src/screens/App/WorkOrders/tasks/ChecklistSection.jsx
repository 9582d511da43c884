import { buildDelete } from '@wrenchbook/domain/mutations/buildMutations.js';
import { canRemoveItems } from '@wrenchbook/domain/workOrders/canRemoveItems.js';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { ConfirmSheet } from '#components/organisms/ConfirmSheet.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { ProgressCard } from '../requirements/ProgressCard.jsx';
import { TaskRow } from './TaskRow.jsx';

export function ChecklistSection({ title, tasks, canEdit, isEditing }) {
  const { t } = useTranslation('checklists');
  const { role } = useCurrentUser();
  const save = useSave();
  const showOverlay = useOverlay();
  const doneCount = tasks.filter((task) => task.done).length;

  async function handleRemove() {
    const isConfirmed = await showOverlay(ConfirmSheet, {
      title: t('removeTitle', { label: title }),
      message: t('tasks.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) await save(tasks.map((task) => buildDelete('workOrderTask', task.id)));
  }

  return (
    <>
      <ProgressCard
        title={title}
        progressText={t('tasks.progress', { doneCount, totalCount: tasks.length })}
        fraction={doneCount / tasks.length}
        onRemove={isEditing && canRemoveItems(role, tasks) && handleRemove}
      />
      <RowGroup>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} canEdit={canEdit} isEditing={isEditing} />
        ))}
      </RowGroup>
    </>
  );
}
