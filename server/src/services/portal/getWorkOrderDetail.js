import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';
import { sortByStart } from '@wrenchbook/domain/visits/availability.js';
import { getProgressStep, getProgressSummary } from '@wrenchbook/domain/workOrders/customerProgress.js';
import { buildCustomerView } from '@wrenchbook/domain/workOrders/customerView.js';
import { readCustomerViewRows } from '../rows/readCustomerViewRows.js';
import { withRowReader } from '../rows/withRowReader.js';

/** Returns a work order with its progress, its customer view, and all the files that `actor` may read. */
export function getWorkOrderDetail(context, actor, workOrderId) {
  return withRowReader(context, actor, async (reader) => {
    const workOrder = await reader.getRow('workOrder', workOrderId);
    const rows = await readCustomerViewRows(reader, workOrder.id);
    const { laborEntries, attachments } = rows;
    const visits = await reader.listRows('visit', 'workOrderId', [workOrder.id]);
    const progress = getProgressSummary({ workOrder, visits, laborEntries }, context.getNow());
    const technicianIds = [progress, ...visits].map(({ technicianId }) => technicianId);
    const users = await reader.getRowsById('user', technicianIds);

    return {
      workOrder,
      customer: await reader.findRow('customer', workOrder.customerId),
      branch: await reader.findRow('branch', workOrder.branchId),
      equipment: await reader.findRow('equipment', workOrder.equipmentId),
      progress,
      progressStep: getProgressStep({ workOrder, laborEntries }),
      technician: users.get(progress.technicianId),
      visits: sortByStart(visits).map((visit) => ({ ...visit, technician: users.get(visit.technicianId) })),
      customerView: buildCustomerView(rows),
      attachments: attachments.toSorted(compareByCreation),
    };
  });
}
