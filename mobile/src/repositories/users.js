import { isOffice, WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';
import { sortByText } from './sortByText.js';

export function isWorker(user) {
  return WORKER_ROLES.includes(user.role);
}

/** Whether the office user `actor` may edit users of `role`, or give that role. Only an admin manages admins. */
export function canManageRole(actor, role) {
  return actor.role === 'admin' || role !== 'admin';
}

/** Field staff change only their own labor entries, part usages, notes and visits; the office changes anyone's. */
export function isOwnerOrOffice(user, ownerId) {
  return user.id === ownerId || isOffice(user.role);
}

/** Returns `users` by name, with technicians and subcontractors before the office. */
export function sortFieldStaffFirst(users) {
  const sortedUsers = sortByText(users);
  return [...sortedUsers.filter(({ role }) => !isOffice(role)), ...sortedUsers.filter(({ role }) => isOffice(role))];
}
