import { listCompletionBlockers } from '@wrenchbook/domain/workOrders/completion.js';

/** Returns the argument of `listCompletionBlockers`. */
export function selectCompletionRows(database, workOrderId) {
  return {
    workOrder: database.getRow('workOrder', workOrderId),
    laborEntries: database.listRows('laborEntry', { workOrderId }),
    tasks: database.listRows('workOrderTask', { workOrderId }),
    responses: database.listRows('questionnaireResponse', { workOrderId }),
    customFieldDefs: database.listRows('customFieldDef', { entity: 'workOrder' }),
  };
}

/** Returns what blocks the completion of a work order at this moment, counting saves that have not rendered yet. */
export function readCompletionBlockers(database, workOrderId) {
  return listCompletionBlockers(selectCompletionRows(database, workOrderId));
}
