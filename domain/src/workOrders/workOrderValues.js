export const WORK_ORDER_TYPES = ['repair', 'maintenance', 'support', 'information'];
export const PRIORITIES = ['low', 'normal', 'high'];
export const BILLING_TYPES = ['chargeable', 'warranty', 'contract', 'no_charge'];

/** The statuses that follow from a work order's assignees and labor. */
export const ACTIVE_STATUSES = ['new', 'assigned', 'in_progress'];
export const OPEN_STATUSES = [...ACTIVE_STATUSES, 'on_hold'];
export const READ_ONLY_STATUSES = ['closed', 'cancelled'];
export const WORK_ORDER_STATUSES = [...OPEN_STATUSES, 'completed', ...READ_ONLY_STATUSES];

export function isOpen(workOrder) {
  return OPEN_STATUSES.includes(workOrder.status);
}

export function isReadOnly(workOrder) {
  return READ_ONLY_STATUSES.includes(workOrder.status);
}

/** The first line of `description` is the title; the other lines are the details. */
export function splitDescription({ description }) {
  const [title, ...detailLines] = description.split(/\r\n|\r|\n/);
  return { title: title.trim(), details: detailLines.join('\n').trim() };
}

export function getWorkOrderTitle(workOrder) {
  return splitDescription(workOrder).title;
}
