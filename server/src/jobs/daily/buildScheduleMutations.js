import { buildChecklistMutations } from '@wrenchbook/domain/checklists/buildChecklistMutations.js';
import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { validateMutation } from '@wrenchbook/domain/mutations/validateMutation.js';
import { isAssignable } from '@wrenchbook/domain/users/roles.js';
import { getLocale } from '../../services/notifications/addNotification.js';
import { listActiveUsers } from '../../services/notifications/recipients.js';

async function findPrimaryContact({ unitOfWork }, customerId) {
  const contacts = customerId ? await unitOfWork.listRows('contact', { customerId }) : [];
  return contacts.find((contact) => contact.isPrimary);
}

/** Returns the validated mutations that create the work order of `schedule` for `dueDate`, with its tasks. */
export async function buildScheduleMutations(transaction, schedule, dueDate) {
  const { t } = await getLocale(transaction);
  const equipment = await transaction.unitOfWork.getRow('equipment', schedule.equipmentId);
  const contact = await findPrimaryContact(transaction, equipment.customerId);
  const template = await transaction.unitOfWork.getRow('checklistTemplate', schedule.templateId);
  const assignees = (await listActiveUsers(transaction, schedule.assigneeIds)).filter(isAssignable);

  const workOrderMutation = buildCreate('workOrder', {
    customerId: equipment.customerId,
    branchId: equipment.branchId,
    contactId: contact?.id ?? null,
    equipmentId: equipment.id,
    type: schedule.workOrderType,
    description: schedule.description ?? t('scheduledWorkOrder', { equipment: getEquipmentTitle(equipment) }),
    assigneeIds: assignees.map(({ id }) => id),
    dueDate,
  });
  const taskMutations = template ? buildChecklistMutations(template, workOrderMutation.rowId) : [];

  return [
    { ...validateMutation(workOrderMutation), assignedFields: { scheduleId: schedule.id, scheduleDueDate: dueDate } },
    ...taskMutations.map(validateMutation),
  ];
}
