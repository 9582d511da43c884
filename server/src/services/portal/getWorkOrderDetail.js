import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';
import { getProgressStep, getProgressSummary, sortVisits } from '@wrenchbook/domain/workOrders/customerProgress.js';
import { buildCustomerView } from '@wrenchbook/domain/workOrders/customerView.js';
import { withRowReader } from './withRowReader.js';

async function readChildren(reader, workOrder) {
  const listChildren = (entity) => reader.listRows(entity, 'workOrderId', [workOrder.id]);
  return {
    visits: await listChildren('visit'),
    laborEntries: await listChildren('laborEntry'),
    partUsages: await listChildren('partUsage'),
    tasks: await listChildren('workOrderTask'),
    questionnaireResponses: await listChildren('questionnaireResponse'),
    notes: await listChildren('note'),
    attachments: await listChildren('attachment'),
  };
}

function listUserIds(workOrder, { visits, laborEntries, notes }) {
  return [
    ...workOrder.assigneeIds,
    ...[...visits, ...laborEntries].map((row) => row.technicianId),
    ...notes.map((note) => note.authorId),
  ];
}

/** Returns a work order with its progress, its customer view, and all the files that `actor` may read. */
export function getWorkOrderDetail(context, actor, workOrderId) {
  return withRowReader(context, actor, async (reader) => {
    const workOrder = await reader.getRow('workOrder', workOrderId);
    const children = await readChildren(reader, workOrder);
    const users = await reader.getRowsById('user', listUserIds(workOrder, children));
    const progress = getProgressSummary({ workOrder, ...children }, context.getNow());

    return {
      workOrder,
      customer: await reader.findRow('customer', workOrder.customerId),
      branch: await reader.findRow('branch', workOrder.branchId),
      equipment: await reader.findRow('equipment', workOrder.equipmentId),
      progress,
      progressStep: getProgressStep({ workOrder, ...children }),
      technician: users.get(progress.technicianId),
      visits: sortVisits(children.visits).map((visit) => ({ ...visit, technician: users.get(visit.technicianId) })),
      customerView: buildCustomerView({ ...children, users: [...users.values()] }),
      attachments: children.attachments.toSorted(compareByCreation),
    };
  });
}
