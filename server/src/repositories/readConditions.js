import { getEntityDefinition } from '@wrenchbook/domain/entities.js';

// Row policies decide what an actor may read, but their alternatives per role cannot use an index. These conditions
// repeat the part of a policy that can, so that a query visits the actor's rows and not all of the company's.

export const OWN_USER_CONDITION = 'user_id = actor_user_id()';
export const ASSIGNED_IDS_QUERY = `SELECT work_order_id FROM work_order_assignees WHERE ${OWN_USER_CONDITION}`;
export const OWN_CUSTOMER_CONDITION = 'customer_id = actor_customer_id()';

const WORK_ORDER_IDS_QUERIES = {
  subcontractor: ASSIGNED_IDS_QUERY,
  portal: `SELECT id FROM work_orders WHERE ${OWN_CUSTOMER_CONDITION}`,
};

/** Unlike IN, an array makes the planner start from the result of `query`. */
export function buildMembership(column, query) {
  return `${column} = ANY(ARRAY(${query}))`;
}

function buildAssignedReference(column) {
  return buildMembership('id', `SELECT ${column} FROM work_orders WHERE ${buildMembership('id', ASSIGNED_IDS_QUERY)}`);
}

const ENTITY_CONDITIONS = {
  subcontractor: {
    workOrder: buildMembership('id', ASSIGNED_IDS_QUERY),
    customer: buildAssignedReference('customer_id'),
    branch: buildAssignedReference('branch_id'),
    contact: buildAssignedReference('contact_id'),
    equipment: buildAssignedReference('equipment_id'),
    stock: 'warehouse_id = actor_warehouse_id()',
  },
  portal: {
    workOrder: OWN_CUSTOMER_CONDITION,
    customer: 'id = actor_customer_id()',
    branch: OWN_CUSTOMER_CONDITION,
    contact: OWN_CUSTOMER_CONDITION,
    equipment: OWN_CUSTOMER_CONDITION,
    hoursBank: OWN_CUSTOMER_CONDITION,
    hoursBankTopUp: buildMembership('hours_bank_id', `SELECT id FROM hours_banks WHERE ${OWN_CUSTOMER_CONDITION}`),
  },
};

/** Returns an SQL condition that holds for every row of `entity` that `role` may read. */
export function buildReadCondition(role, entity) {
  if (entity === 'notification') return OWN_USER_CONDITION;
  const workOrderIdsQuery = WORK_ORDER_IDS_QUERIES[role];
  if (!workOrderIdsQuery) return 'true';
  if (!getEntityDefinition(entity).isWorkOrderChild) return ENTITY_CONDITIONS[role][entity] ?? 'true';
  const childCondition = buildMembership('work_order_id', workOrderIdsQuery);
  return entity === 'attachment' ? `(work_order_id IS NULL OR ${childCondition})` : childCondition;
}
