import { getProgressSummary } from '@wrenchbook/domain/workOrders/customerProgress.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { selectLastCompletedWorkOrders } from '../../repositories/portalQueries.js';
import { withReadTransaction } from '../../repositories/transactions.js';
import { listRows } from '../rows/readRows.js';
import { withRowReader } from '../rows/withRowReader.js';

async function readProgressSummaries(reader, workOrders, now) {
  const openIds = workOrders.filter(isOpen).map((workOrder) => workOrder.id);
  const visits = await reader.listRows('visit', 'workOrderId', openIds);
  const laborEntries = await reader.listRows('laborEntry', 'workOrderId', openIds);

  return workOrders.map((workOrder) => {
    const isChild = (row) => row.workOrderId === workOrder.id;
    return getProgressSummary(
      { workOrder, visits: visits.filter(isChild), laborEntries: laborEntries.filter(isChild) },
      now,
    );
  });
}

async function readSummaries(reader, workOrders, now) {
  const listIds = (rows, field) => rows.map((row) => row[field]);
  const progressSummaries = await readProgressSummaries(reader, workOrders, now);
  const users = await reader.getRowsById('user', listIds(progressSummaries, 'technicianId'));
  const customers = await reader.getRowsById('customer', listIds(workOrders, 'customerId'));
  const branches = await reader.getRowsById('branch', listIds(workOrders, 'branchId'));
  const equipment = await reader.getRowsById('equipment', listIds(workOrders, 'equipmentId'));

  return workOrders.map((workOrder, index) => ({
    workOrder,
    progress: progressSummaries[index],
    technician: users.get(progressSummaries[index].technicianId),
    customer: customers.get(workOrder.customerId),
    branch: branches.get(workOrder.branchId),
    equipment: equipment.get(workOrder.equipmentId),
  }));
}

/** Returns `{ items, nextCursor }`, newest first. Each item is a work order with what its list card shows. */
export async function listWorkOrderSummaries(context, actor, query) {
  const page = await listRows(context, actor, 'workOrder', { ...query, order: 'desc' });
  const items = await withRowReader(context, actor, (reader) => readSummaries(reader, page.items, context.getNow()));
  return { ...page, items };
}

export function listLastCompletedWorkOrders({ pool }, actor, limit) {
  return withReadTransaction(pool, actor, (db) => selectLastCompletedWorkOrders(db, actor, limit));
}
