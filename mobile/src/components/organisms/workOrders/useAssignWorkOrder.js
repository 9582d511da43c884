import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useSave } from '#hooks/useSave.js';
import { AssigneeSheet } from './AssigneeSheet.jsx';

/** Returns `assignWorkOrder(workOrder)`, which lets the office choose the assignees. */
export function useAssignWorkOrder() {
  const save = useSave();
  const showOverlay = useOverlay();

  return async function assignWorkOrder(workOrder) {
    const assigneeIds = await showOverlay(AssigneeSheet, { assigneeIds: workOrder.assigneeIds });
    if (assigneeIds) await save(buildUpdate('workOrder', workOrder, { assigneeIds }));
  };
}
