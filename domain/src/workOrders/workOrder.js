import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { applyWorkOrderEffects } from './applyWorkOrderEffects.js';
import { authorizeWorkOrder } from './authorizeWorkOrder.js';
import { deriveWorkOrderFields } from './deriveWorkOrderFields.js';
import { BILLING_TYPES, PRIORITIES, WORK_ORDER_STATUSES, WORK_ORDER_TYPES } from './workOrderValues.js';

const REQUEST_FIELDS = ['type', 'priority', 'description', 'branchId', 'equipmentId', 'customerReference'];
const STATUS_FIELDS = ['status', 'statusReason'];
const TECHNICIAN_FIELDS = [...REQUEST_FIELDS, ...STATUS_FIELDS, 'contactId', 'dueDate', 'assigneeIds', 'customFields'];
const BILLING_FIELDS = ['useHoursBank', 'laborBillingType', 'partsBillingType'];

const billingType = types.defineEnum(BILLING_TYPES).default('chargeable').required();

export const workOrder = defineEntity({
  name: 'workOrder',
  fields: {
    customerId: types.defineReference('customer'),
    description: types.longText.required(),
    type: types.defineEnum(WORK_ORDER_TYPES).default('repair').required(),
    priority: types.defineEnum(PRIORITIES).default('normal').required(),
    status: types.defineEnum(WORK_ORDER_STATUSES).default('new').required(),
    statusReason: types.defineText(500),
    branchId: types.defineReference('branch'),
    contactId: types.defineReference('contact'),
    equipmentId: types.defineReference('equipment'),
    assigneeIds: types.userIds,
    dueDate: types.calendarDate,
    customerReference: types.shortText,
    useHoursBank: types.flag,
    laborBillingType: billingType,
    partsBillingType: billingType,
  },
  computedFields: {
    number: types.shortText,
    completedAt: types.instant,
    scheduleId: types.defineReference('maintenanceSchedule', 'clear'),
    // The due date that the schedule generated this work order for; unlike `dueDate` it never changes.
    scheduleDueDate: types.calendarDate,
  },
  hiddenFields: { subcontractor: BILLING_FIELDS, portal: ['statusReason'] },
  // A work order is cancelled, never deleted.
  writeAccess: {
    office: { create: true, update: true },
    technician: { create: [...TECHNICIAN_FIELDS, 'customerId'], update: TECHNICIAN_FIELDS },
    subcontractor: { update: STATUS_FIELDS },
    portal: { create: [...REQUEST_FIELDS, 'customerId'] },
  },
  attachmentOwnerType: 'work_order',
  getSearchValues: (row) => [row.number, row.description, row.customerReference],
  authorize: authorizeWorkOrder,
  deriveFields: deriveWorkOrderFields,
  applyEffects: applyWorkOrderEffects,
});
