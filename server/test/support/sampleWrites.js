import { randomUUID } from 'node:crypto';
import { createUniqueEmail } from '../../../test/support/testClients.js';
import { uploadFile } from '../../../test/support/testFiles.js';
import { getCollectionPath } from './getCollectionPath.js';

const START = '2026-11-03T09:00:00.000Z';
const END = '2026-11-03T10:00:00.000Z';

/**
 * Per entity, a function that returns the fields of a valid create. It receives the `ids` of `populateCompany`, the
 * `technicianId` to write as, and `createParent(collection, fields)`, which returns the id of a new row.
 */
const CREATE_FIELDS = {
  company: () => ({ name: 'Second company' }),
  user: () => ({ name: 'Omar', email: createUniqueEmail() }),
  apiKey: () => ({ label: 'Billing' }),
  customFieldDef: () => ({ entity: 'part', label: 'Shelf' }),
  notificationRule: () => ({ event: 'contract_ending', recipients: ['technician'] }),
  notification: () => ({}),
  article: () => ({ title: 'Defrosting', tags: ['coil'], audience: 'everyone' }),
  customer: () => ({ name: 'Bakery' }),
  branch: ({ customerId }) => ({ customerId, name: 'Pier' }),
  contact: ({ customerId }) => ({ customerId, name: 'Hélène' }),
  laborRate: async ({ createParent }) => ({
    customerId: await createParent('customers', { name: 'Bakery' }),
    workType: 'support',
    hourlyRate: '90.00',
  }),
  hoursBank: ({ customerId }) => ({ customerId, purchasedHours: '0.00' }),
  hoursBankTopUp: ({ hoursBankId }) => ({ hoursBankId, hours: '5.00' }),
  equipment: ({ customerId }) => ({ customerId, serial: randomUUID() }),
  maintenanceSchedule: ({ equipmentId }) => ({ equipmentId, intervalValue: 3, intervalUnit: 'month', active: false }),
  checklistTemplate: () => ({ name: 'Tune-up', items: [{ label: 'Oil', required: true }] }),
  questionnaireTemplate: () => ({ name: 'Safety', questions: [{ label: 'Leak?', type: 'yesno' }] }),
  workOrder: ({ customerId }) => ({ customerId, description: 'Leak' }),
  workOrderEvent: () => ({}),
  laborEntry: ({ workOrderId, technicianId }) => ({ workOrderId, technicianId, startedAt: START, endedAt: END }),
  note: ({ workOrderId }) => ({ workOrderId, body: 'Gate code 4411' }),
  visit: ({ workOrderId, technicianId }) => ({ workOrderId, technicianId, startsAt: START, endsAt: END }),
  workOrderTask: ({ workOrderId }) => ({ workOrderId, label: 'Oil' }),
  questionnaireResponse: ({ workOrderId }) => ({ workOrderId, name: 'Safety', questions: [{ label: 'Leak' }] }),
  partUsage: ({ workOrderId, partId, truckId }) => ({ workOrderId, partId, warehouseId: truckId, quantity: '1' }),
  plannedPart: ({ workOrderId, partId }) => ({ workOrderId, partId, qty: '2' }),
  extraCharge: ({ workOrderId }) => ({ workOrderId, description: 'Trip fee', unitPrice: '35.00' }),
  attachment: ({ workOrderId }) => ({ ownerType: 'work_order', ownerId: workOrderId, kind: 'photo' }),
  billingRecord: ({ workOrderId }) => ({ workOrderId, laborAmount: '80.00' }),
  part: () => ({ sku: randomUUID(), name: 'Belt' }),
  warehouse: () => ({ name: 'Annex' }),
  stockMovement: ({ partId, truckId }) => ({ kind: 'count', partId, warehouseId: truckId, countedQuantity: '4' }),
  stock: () => ({}),
  partDemand: () => ({}),
  supplier: () => ({ name: 'Polar Supply' }),
  supplierPart: async ({ partId, createParent }) => ({
    supplierId: await createParent('suppliers', { name: 'Polar Supply' }),
    partId,
    supplierSku: 'PS-1',
  }),
  purchaseOrder: ({ supplierId, shopId }) => ({ supplierId, receiveWarehouseId: shopId }),
  purchaseOrderLine: async ({ supplierId, shopId, partId, createParent }) => ({
    purchaseOrderId: await createParent('purchase-orders', { supplierId, receiveWarehouseId: shopId }),
    partId,
    qtyOrdered: '3',
  }),
  reception: ({ purchaseOrderId, poLineId }) => ({ purchaseOrderId, lines: [{ poLineId, qty: '1' }] }),
};

/** Per entity, the fields of a valid update: those that the most roles may write. */
export const UPDATE_FIELDS = {
  company: { phone: '555-0101' },
  user: { name: 'Omar Haddad' },
  apiKey: { label: 'Accounting' },
  customFieldDef: { label: 'Bin' },
  notificationRule: { leadDays: 30 },
  notification: { read: true },
  article: { tags: ['coil', 'ice'] },
  customer: { phone: '555-0101' },
  branch: { latitude: '41.8781' },
  contact: { phone: '555-0101' },
  laborRate: { hourlyRate: '95.50' },
  hoursBank: { expiresOn: '2028-01-31' },
  hoursBankTopUp: { hours: '6.00' },
  equipment: { warrantyEnd: '2027-03-01' },
  maintenanceSchedule: { leadDays: 7 },
  checklistTemplate: { items: [{ label: 'Grease' }] },
  questionnaireTemplate: { name: 'Site safety' },
  workOrder: { statusReason: 'Waiting for parts' },
  workOrderEvent: {},
  laborEntry: { billableHours: '0.25' },
  note: { body: 'Gate code 9000' },
  visit: { endsAt: '2026-11-03T11:00:00.000Z' },
  workOrderTask: { done: true },
  questionnaireResponse: { answers: { leak: 'None' } },
  partUsage: { quantity: '2.5' },
  plannedPart: { qty: '3' },
  extraCharge: { quantity: '2' },
  attachment: { isCustomerVisible: true },
  billingRecord: { invoiceReference: 'INV-7' },
  part: { minQty: '5' },
  warehouse: { kind: 'truck' },
  stockMovement: { reason: 'Recount' },
  stock: {},
  partDemand: {},
  supplier: { phone: '555-0101' },
  supplierPart: { supplierSku: 'PS-2' },
  purchaseOrder: { notes: 'Deliver by noon' },
  purchaseOrderLine: { qtyOrdered: '4' },
  reception: { receivedAt: START },
};

/** Returns the fields with which `client` would create a row of `entity` in the company of `populateCompany`. */
export function buildCreateFields({ admin, ids }, entity, client = admin) {
  const isWorker = client.user && client.user.role !== 'portal';
  const createParent = async (collection, fields) => (await admin.create(collection, fields)).id;
  return CREATE_FIELDS[entity]({ ...ids, technicianId: (isWorker ? client : admin).user.id, createParent });
}

async function findFirstRowId(client, entity) {
  return (await client.get(getCollectionPath(entity))).items[0].id;
}

/** Returns the id of a row of `entity` for `client` to update and delete: its own, where a row has an owner. */
export async function prepareTargetRow(company, entity, client = company.admin) {
  const { admin, ids } = company;
  const owner = client.user ? client : admin;
  const fixedIds = { company: admin.user.companyId, workOrder: ids.workOrderId, partDemand: ids.partId };

  if (fixedIds[entity]) return fixedIds[entity];
  if (entity === 'attachment') return (await uploadFile(owner, { ownerId: ids.workOrderId })).id;
  if (entity === 'notification') return findFirstRowId(owner, entity);
  if (['stock', 'workOrderEvent'].includes(entity)) return findFirstRowId(admin, entity);
  return (await admin.post(getCollectionPath(entity), await buildCreateFields(company, entity))).id;
}
