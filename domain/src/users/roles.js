export const OFFICE_ROLES = ['admin', 'dispatcher'];
export const EMPLOYEE_ROLES = [...OFFICE_ROLES, 'technician'];
/** The roles that can be assigned to a work order. */
export const WORKER_ROLES = [...EMPLOYEE_ROLES, 'subcontractor'];
export const ROLES = [...WORKER_ROLES, 'portal'];

export function isOffice(role) {
  return OFFICE_ROLES.includes(role);
}

export function isEmployee(role) {
  return EMPLOYEE_ROLES.includes(role);
}

export function isAssignable(user) {
  return user.active && WORKER_ROLES.includes(user.role);
}
