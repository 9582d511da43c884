import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { isEmployee } from '@wrenchbook/domain/users/roles.js';
import { joinTexts } from '../../i18n/joinTexts.js';
import { insertAnnouncedExpiries, listDueExpiries } from '../../repositories/dailyJobQueries.js';
import { prefetchReferences } from '../../services/notifications/prefetchReferences.js';
import { listActiveUsers } from '../../services/notifications/recipients.js';
import { sendRuleMessages } from '../../services/notifications/sendRuleMessages.js';
import { processInBatches } from './processInBatches.js';

const END_DATE_FIELDS = { warranty_ending: 'warrantyEnd', contract_ending: 'contractEnd' };

/** Falls back to the admins when the technician is missing, is deactivated or may not read all equipment. */
async function listTechnicians(transaction, equipment) {
  const [technician] = await listActiveUsers(transaction, [equipment.technicianId]);
  if (technician && isEmployee(technician.role)) return [technician];
  return transaction.unitOfWork.listRows('user', { role: 'admin', active: true });
}

async function buildMessage(transaction, expiry) {
  const { unitOfWork } = transaction;
  const equipment = await unitOfWork.getRow('equipment', expiry.equipmentId);
  const customer = await unitOfWork.getRow('customer', equipment.customerId);
  const branch = await unitOfWork.getRow('branch', equipment.branchId);

  return {
    expiry,
    event: expiry.event,
    target: { entity: 'equipment', rowId: equipment.id },
    recipientKinds: expiry.recipientKinds,
    technicians: await listTechnicians(transaction, equipment),
    customerId: equipment.customerId,
    getContent: ({ t, formatDate }) => ({
      values: { equipment: getEquipmentTitle(equipment), date: formatDate(expiry.endDate) },
      summary: joinTexts(customer?.name, branch?.name, equipment.serial),
      details: [
        { label: t('terms:field.equipmentId'), value: equipment.name },
        { label: t('terms:field.model'), value: equipment.model },
        { label: t('terms:field.serial'), value: equipment.serial },
        { label: t('terms:field.customerId'), value: customer?.name },
        { label: t('terms:field.branchId'), value: branch?.name },
        { label: t(`terms:field.${END_DATE_FIELDS[expiry.event]}`), value: formatDate(expiry.endDate) },
      ],
    }),
  };
}

async function announceBatch(transaction, equipmentIds, today) {
  const { db, actor } = transaction;
  // Reading again under the lock leaves out what another server has announced meanwhile.
  const expiries = await listDueExpiries(db, actor.companyId, today, equipmentIds);
  const equipmentRows = await prefetchReferences(transaction, expiries, 'equipment');
  await prefetchReferences(transaction, equipmentRows, 'customer');
  await prefetchReferences(transaction, equipmentRows, 'branch');
  await prefetchReferences(transaction, equipmentRows, 'user', 'technicianId');

  const messages = [];
  for (const expiry of expiries) messages.push(await buildMessage(transaction, expiry));
  // An expiry without any recipient stays due, so a contact who gets an email address later is still notified.
  const announcedExpiries = (await sendRuleMessages(transaction, messages)).map(({ expiry }) => expiry);
  await insertAnnouncedExpiries(db, actor.companyId, announcedExpiries);
}

/** Applies the rules `warranty_ending` and `contract_ending`, once per rule, equipment and end date. */
export async function announceExpiries(context, run) {
  const expiries = await listDueExpiries(context.pool, run.companyId, run.today);
  const equipmentIds = [...new Set(expiries.map(({ equipmentId }) => equipmentId))];
  await processInBatches(context, run, equipmentIds, (transaction, ids) => announceBatch(transaction, ids, run.today));
}
