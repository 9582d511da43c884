import { buildChecklistMutations } from '@wrenchbook/domain/checklists/buildChecklistMutations.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { canRemoveItems } from '@wrenchbook/domain/workOrders/canRemoveItems.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { getNextSortIndex } from '#repositories/ordering.js';
import { groupTasksByChecklist } from '#repositories/workOrders/checklists.js';
import { RequirementsContent } from '../requirements/RequirementsContent.jsx';
import { useAddTemplateAction } from '../requirements/useAddTemplateAction.js';
import { ChecklistSection } from './ChecklistSection.jsx';
import { TaskSheet } from './TaskSheet.jsx';

function AddButtons({ workOrderId, tasks }) {
  const { t } = useTranslation('checklists');
  const showOverlay = useOverlay();
  const sortIndex = getNextSortIndex(tasks);
  const addTask = () => showOverlay(TaskSheet, { initialValues: { workOrderId, sortIndex } });
  const addChecklistAction = useAddTemplateAction({
    entity: 'checklistTemplate',
    addedNames: tasks.map((task) => task.checklistName),
    buildMutations: (template) => buildChecklistMutations(template, workOrderId, sortIndex),
  });

  return (
    <Row gap="md" isWrapping>
      {addChecklistAction && <ActionButton style={styles.button} {...addChecklistAction} />}
      <ActionButton variant="outlined" icon="plus" label={t('tasks.add')} onPress={addTask} style={styles.button} />
    </Row>
  );
}

export function TasksTab({ workOrder, canEdit }) {
  const { t } = useTranslation('checklists');
  const { role } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  const tasks = useRows('workOrderTask', { workOrderId: workOrder.id });
  const checklists = groupTasksByChecklist(tasks);
  const canManage = canEdit && canWrite(role, 'workOrderTask', 'create');
  const addButtons = canManage && <AddButtons workOrderId={workOrder.id} tasks={tasks} />;

  return (
    <RequirementsContent workOrder={workOrder} canEdit={canEdit}>
      {tasks.length === 0 && (
        <EmptyState
          icon="checkbox-marked-outline"
          title={t('tasks.emptyTitle')}
          message={canManage && t('tasks.emptyMessage')}
        >
          {addButtons}
        </EmptyState>
      )}
      {checklists.map((checklist) => (
        <ChecklistSection
          key={checklist.name ?? ''}
          title={checklist.name ?? t(checklists.length > 1 ? 'tasks.otherTasks' : 'terms:field.items')}
          tasks={checklist.tasks}
          canEdit={canEdit}
          isEditing={canManage && isEditing}
        />
      ))}
      {tasks.length > 0 && canManage && (
        <>
          {isEditing && !canRemoveItems(role, tasks) && (
            <InlineMessage tone="neutral" icon="lock-outline" message={t('tasks.officeOnly')} />
          )}
          {addButtons}
          <ActionButton
            variant="text"
            label={t(isEditing ? 'tasks.stopEditing' : 'tasks.startEditing')}
            onPress={() => setIsEditing(!isEditing)}
          />
        </>
      )}
    </RequirementsContent>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
