import { useRows } from '#hooks/useRows.js';
import { useSyncStore } from '#hooks/useSession.js';
import { useCompletionBlockers } from '#hooks/workOrders/useWorkOrder.js';
import { hasWaitingUpload } from '#repositories/attachments.js';

/** Returns, by tab name, `{ openCount, isDone }`: the required items left, and whether the tab's work is recorded. */
export function useTabProgress(workOrder) {
  const filter = { workOrderId: workOrder.id };
  const blockers = useCompletionBlockers(workOrder);
  const laborEntries = useRows('laborEntry', filter);
  const partUsages = useRows('partUsage', filter);
  const tasks = useRows('workOrderTask', filter);
  const responses = useRows('questionnaireResponse', filter);
  const attachments = useRows('attachment', filter);
  const hasUpload = useSyncStore(({ uploads }) => hasWaitingUpload(uploads, workOrder.id));

  const countOpen = (kind) => blockers.filter((blocker) => blocker.kind === kind).length;
  const areAllDone = (rows, isDone) => rows.length > 0 && rows.every(isDone);
  const hasValues = (values) => Object.keys(values).length > 0;

  return {
    Labor: { isDone: areAllDone(laborEntries, (entry) => entry.endedAt) },
    Parts: { isDone: partUsages.length > 0 },
    Tasks: { openCount: countOpen('task'), isDone: areAllDone(tasks, (task) => task.done) },
    Questions: { openCount: countOpen('question'), isDone: areAllDone(responses, ({ answers }) => hasValues(answers)) },
    Files: { isDone: attachments.length > 0 || hasUpload },
    Fields: { openCount: countOpen('customField'), isDone: hasValues(workOrder.customFields) },
  };
}
