export const MAX_PUSH_MUTATIONS = 500;
/** A device holds a closed or cancelled work order for this many days after its last change. */
export const RECENT_WORK_ORDER_DAYS = 30;

/** The rows that a subcontractor receives with a work order, as `{ entity: field of the work order }`. */
export const WORK_ORDER_CONTEXT_FIELDS = {
  customer: 'customerId',
  branch: 'branchId',
  contact: 'contactId',
  equipment: 'equipmentId',
};

/** Changes whenever the set of rows or fields that `user` may read changes as a whole. */
export function getScopeKey(user) {
  return [user.role, user.customerId ?? '', user.defaultWarehouseId ?? ''].join(':');
}
