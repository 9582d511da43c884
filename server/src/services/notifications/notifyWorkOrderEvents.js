import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { isAssignable } from '@wrenchbook/domain/users/roles.js';
import { diffAssignees } from '@wrenchbook/domain/workOrders/assignees.js';
import { getWorkOrderTitle, isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { getWorkOrderTarget } from './addNotification.js';
import { summarizeWorkOrder } from './describeRows.js';
import { prefetchReferences } from './prefetchReferences.js';
import { listActiveUsers } from './recipients.js';
import { sendRuleMessages } from './sendRuleMessages.js';

/** Returns the `{ event, workOrder, technicianIds }` that a change of a work order raises, or null. */
function findRuleEvent({ row, previousRow }) {
  // Reopening a closed work order as completed keeps `completedAt`, so it raises no second event.
  if (row.completedAt && !previousRow?.completedAt) {
    return { event: 'wo_completed', workOrder: row, technicianIds: row.assigneeIds };
  }
  const { addedIds } = diffAssignees(previousRow?.assigneeIds ?? [], row.assigneeIds);
  return isOpen(row) && addedIds.length > 0 ? { event: 'wo_assigned', workOrder: row, technicianIds: addedIds } : null;
}

async function buildMessage(transaction, { event, workOrder, technicianIds, recipientKinds }) {
  const { unitOfWork, actor } = transaction;
  const customer = await unitOfWork.getRow('customer', workOrder.customerId);
  const branch = await unitOfWork.getRow('branch', workOrder.branchId);
  const equipment = await unitOfWork.getRow('equipment', workOrder.equipmentId);
  const assignees = (await listActiveUsers(transaction, workOrder.assigneeIds)).filter(isAssignable);
  const summary = await summarizeWorkOrder(transaction, workOrder);

  return {
    event,
    target: getWorkOrderTarget(workOrder),
    recipientKinds,
    technicians: assignees.filter(({ id }) => technicianIds.includes(id) && id !== actor.id),
    customerId: workOrder.customerId,
    contactId: workOrder.contactId,
    getContent: ({ t, formatDate }) => ({
      values: { number: workOrder.number },
      summary,
      details: [
        { label: t('terms:entity.workOrder'), value: workOrder.number },
        { label: t('job'), value: getWorkOrderTitle(workOrder) },
        { label: t('terms:field.customerId'), value: customer?.name },
        { label: t('terms:field.branchId'), value: branch?.name },
        { label: t('terms:field.address'), value: (branch ?? customer)?.address },
        { label: t('terms:field.equipmentId'), value: equipment && getEquipmentTitle(equipment) },
        { label: t('terms:field.assigneeIds'), value: assignees.map(({ name }) => name).join(', ') },
        {
          label: t('terms:field.dueDate'),
          value: isOpen(workOrder) && workOrder.dueDate && formatDate(workOrder.dueDate),
        },
      ],
    }),
  };
}

/** Applies the rules `wo_assigned` and `wo_completed`. Several rules for one event give one message a recipient. */
export async function notifyWorkOrderEvents(transaction, changes) {
  const events = changes
    .filter(({ entity }) => entity === 'workOrder')
    .map(findRuleEvent)
    .filter(Boolean);
  if (events.length === 0) return;

  const rules = await transaction.unitOfWork.listRows('notificationRule', { active: true });
  const listRecipientKinds = ({ event }) => rules.flatMap((rule) => (rule.event === event ? rule.recipients : []));
  const matchedEvents = events
    .map((event) => ({ ...event, recipientKinds: listRecipientKinds(event) }))
    .filter(
      ({ recipientKinds, technicianIds }) =>
        recipientKinds.includes('customer_contact') ||
        (recipientKinds.includes('technician') && technicianIds.some((id) => id !== transaction.actor.id)),
    );

  const workOrders = matchedEvents.map(({ workOrder }) => workOrder);
  await prefetchReferences(transaction, workOrders, 'user', 'assigneeIds');
  for (const entity of ['customer', 'branch', 'equipment']) await prefetchReferences(transaction, workOrders, entity);

  const messages = [];
  for (const event of matchedEvents) messages.push(await buildMessage(transaction, event));
  await sendRuleMessages(transaction, messages);
}
