import { isEmployee, OFFICE_ROLES } from '@wrenchbook/domain/users/roles.js';
import { isParticipant } from '@wrenchbook/domain/workOrders/workOrderAccess.js';

export function canReadWorkOrder(user, workOrder) {
  return isEmployee(user.role) || isParticipant(user, workOrder);
}

/** Returns each active user of `userIds` once. Null ids, which stand for jobs and API keys, are skipped. */
export async function listActiveUsers({ source, unitOfWork }, userIds) {
  await source.prefetchRows('user', userIds);
  const users = await Promise.all([...new Set(userIds)].map((userId) => unitOfWork.getRow('user', userId)));
  return users.filter((user) => user?.active);
}

export async function listOfficeUsers({ source, unitOfWork }) {
  await source.prefetchLists('user', 'role', OFFICE_ROLES);
  const users = await Promise.all(OFFICE_ROLES.map((role) => unitOfWork.listRows('user', { role })));
  return users.flat().filter((user) => user.active);
}

/** Of the contacts with an email address, returns the preferred one, else the primary one, else all. */
export async function listRecipientContacts({ unitOfWork }, customerId, preferredContactId) {
  const customer = await unitOfWork.getRow('customer', customerId);
  if (!customer || customer.archivedAt) return [];

  const allContacts = await unitOfWork.listRows('contact', { customerId });
  const contacts = allContacts.filter((contact) => contact.email && !contact.archivedAt);
  const mainContact =
    contacts.find((contact) => contact.id === preferredContactId) ?? contacts.find((contact) => contact.isPrimary);
  if (mainContact) return [mainContact];
  const contactsByEmail = new Map(contacts.map((contact) => [contact.email, contact]));
  return [...contactsByEmail.values()];
}

/** Returns the user with which `contact` can sign in to its customer's portal, or undefined. */
export async function findPortalUser(transaction, contact) {
  const users = await listActiveUsers(transaction, [contact.portalUserId]);
  return users.find((user) => user.customerId === contact.customerId);
}
