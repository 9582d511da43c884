const WORK_ORDERS = ['assigned', 'unassigned', 'other'];
const OWN_WORK_ORDERS = ['assigned', 'unassigned'];
const CUSTOMERS = ['own', 'other'];
const WAREHOUSES = ['truck', 'shop'];
const STAFF = ['admin', 'dispatcher', 'technician', 'subcontractor'];
const USERS = [...STAFF, 'portal', 'otherPortal'];
const NOTES = [...WORK_ORDERS, 'internal'];
const ARTICLES = ['staff', 'subcontractors', 'everyone'];
const SHARED = ['shared'];

// The labels, from `populateCompany`, of the rows that each role may read.
// prettier-ignore
const ROLE_TABLE = {
  //                      office       technician   subcontractor                   portal
  company:               [SHARED,      SHARED,      SHARED,                         SHARED],
  user:                  [USERS,       USERS,       STAFF,                          [...STAFF, 'portal']],
  customFieldDef:        [SHARED,      SHARED,      SHARED,                         []],
  notificationRule:      [SHARED,      [],          [],                             []],
  article:               [ARTICLES,    ARTICLES,    ['subcontractors', 'everyone'], ['everyone']],
  checklistTemplate:     [SHARED,      SHARED,      SHARED,                         []],
  questionnaireTemplate: [SHARED,      SHARED,      SHARED,                         []],
  customer:              [CUSTOMERS,   CUSTOMERS,   ['own'],                        ['own']],
  branch:                [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   OWN_WORK_ORDERS],
  contact:               [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   OWN_WORK_ORDERS],
  equipment:             [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   OWN_WORK_ORDERS],
  laborRate:             [CUSTOMERS,   CUSTOMERS,   [],                             []],
  hoursBank:             [CUSTOMERS,   CUSTOMERS,   [],                             ['own']],
  hoursBankTopUp:        [CUSTOMERS,   CUSTOMERS,   [],                             ['own']],
  maintenanceSchedule:   [WORK_ORDERS, WORK_ORDERS, [],                             []],
  workOrder:             [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   OWN_WORK_ORDERS],
  workOrderEvent:        [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   []],
  laborEntry:            [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   OWN_WORK_ORDERS],
  partUsage:             [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   OWN_WORK_ORDERS],
  note:                  [NOTES,       NOTES,       ['assigned', 'internal'],       OWN_WORK_ORDERS],
  attachment:            [NOTES,       NOTES,       ['assigned', 'internal'],       OWN_WORK_ORDERS],
  workOrderTask:         [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   OWN_WORK_ORDERS],
  questionnaireResponse: [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   OWN_WORK_ORDERS],
  visit:                 [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   OWN_WORK_ORDERS],
  plannedPart:           [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   []],
  extraCharge:           [WORK_ORDERS, WORK_ORDERS, ['assigned'],                   []],
  billingRecord:         [WORK_ORDERS, [],          [],                             []],
  part:                  [SHARED,      SHARED,      SHARED,                         []],
  warehouse:             [WAREHOUSES,  WAREHOUSES,  ['truck'],                      []],
  stock:                 [WAREHOUSES,  WAREHOUSES,  ['truck'],                      []],
  stockMovement:         [WAREHOUSES,  WAREHOUSES,  [],                             []],
  partDemand:            [SHARED,      SHARED,      [],                             []],
  supplier:              [SHARED,      SHARED,      [],                             []],
  supplierPart:          [SHARED,      SHARED,      [],                             []],
  purchaseOrder:         [SHARED,      SHARED,      [],                             []],
  purchaseOrderLine:     [SHARED,      SHARED,      [],                             []],
  reception:             [SHARED,      SHARED,      [],                             []],
};

const COLUMN_INDEXES = {
  admin: 0,
  dispatcher: 0,
  apiKey: 0,
  readOnlyKey: 0,
  technician: 1,
  subcontractor: 2,
  portal: 3,
};

/** The keys of the `clients` of `populateCompany`. */
export const CALLERS = Object.keys(COLUMN_INDEXES);

/** Returns the sorted labels of the rows of `entity` that `caller` may read. */
export function listReadableLabels(caller, entity) {
  if (entity === 'apiKey') return caller === 'admin' ? SHARED : [];
  if (entity === 'notification') return USERS.includes(caller) ? [caller] : [];
  return ROLE_TABLE[entity][COLUMN_INDEXES[caller]].toSorted();
}

/** Returns the sorted, distinct labels of `rows`. A row that a rule created takes the label of its parent. */
export function listLabels({ labels }, rows = []) {
  const getLabel = (row) => labels.get(row.id) ?? labels.get(row.warehouseId ?? row.workOrderId ?? row.userId);
  return [...new Set(rows.map((row) => getLabel(row) ?? 'shared'))].sort();
}
