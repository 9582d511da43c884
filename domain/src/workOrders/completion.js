import { listMissingCustomFields } from '../customFields/customFieldValues.js';
import { DomainError } from '../errors/DomainError.js';
import { listMissingAnswers } from '../questionnaires/questions.js';

/**
 * Returns what must be finished before `workOrder` can be completed, as `[{ kind, id, label }]`.
 * `kind` is labor, task, question or customField.
 */
export function listCompletionBlockers({ workOrder, laborEntries, tasks, responses, customFieldDefs }) {
  const needsLabor = workOrder.type !== 'information' && laborEntries.length === 0;
  const openTasks = tasks.filter((task) => task.required && !task.done);
  openTasks.sort((first, second) => first.sortIndex - second.sortIndex);
  const missingFields = listMissingCustomFields(customFieldDefs, workOrder.customFields);

  return [
    ...(needsLabor ? [{ kind: 'labor', id: workOrder.id, label: null }] : []),
    ...openTasks.map(({ id, label }) => ({ kind: 'task', id, label })),
    ...responses.flatMap((response) =>
      listMissingAnswers(response).map(({ key, label }) => ({ kind: 'question', id: `${response.id}:${key}`, label })),
    ),
    ...missingFields.map(({ id, label }) => ({ kind: 'customField', id, label })),
  ];
}

export async function assertCompletable(unitOfWork, workOrder) {
  const filter = { workOrderId: workOrder.id };
  const blockers = listCompletionBlockers({
    workOrder,
    laborEntries: await unitOfWork.listRows('laborEntry', filter),
    tasks: await unitOfWork.listRows('workOrderTask', filter),
    responses: await unitOfWork.listRows('questionnaireResponse', filter),
    customFieldDefs: await unitOfWork.listRows('customFieldDef', { entity: 'workOrder' }),
  });
  if (blockers.length === 0) return;
  const summary = blockers.map(({ kind, label }) => (label ? `${kind} "${label}"` : 'a labor entry')).join(', ');
  throw new DomainError('completion_blocked', `completion requires ${summary}`, { details: { blockers } });
}
