import { getEntityDefinition } from '@wrenchbook/domain/entities.js';

function isMutationOfWorkOrder({ entity, rowId, fields }, workOrderId, database) {
  if (!getEntityDefinition(entity).isWorkOrderChild) return rowId === workOrderId;
  const row = database.getRow(entity, rowId) ?? fields;
  // A deleted row no longer names its work order, so it counts for all of them.
  return row?.workOrderId === undefined || row.workOrderId === workOrderId;
}

function isUnsentReportFile({ status, fields }, workOrderId) {
  const isInReport = fields.ownerId === workOrderId && (fields.kind === 'signature' || fields.isCustomerVisible);
  return isInReport && ['waiting', 'failed'].includes(status);
}

/** Counts the changes in `syncState` that the server would leave out of the service report of `workOrderId`. */
export function countUnsentReportChanges(database, { pendingMutations, rejectedMutations, uploads }, workOrderId) {
  const mutations = [...pendingMutations, ...rejectedMutations.map((entry) => entry.mutation)];
  return (
    mutations.filter((mutation) => isMutationOfWorkOrder(mutation, workOrderId, database)).length +
    uploads.filter((upload) => isUnsentReportFile(upload, workOrderId)).length
  );
}
