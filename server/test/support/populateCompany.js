import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { addUser, createTestClient, signUpCompany } from '../../../test/support/testClients.js';
import { uploadFile } from '../../../test/support/testFiles.js';

/** Every searchable row but the purchase order has this word in its text. */
export const SEARCH_WORD = 'Zephyr';

/** Values that occur nowhere else. Every rate and price is `price`, every cost `cost`, and so on. */
export const MARKERS = {
  price: '7351.17',
  cost: '4829.63',
  billedAmount: '6194.41',
  internalText: 'quixotic',
  staffEmail: 'staff.example.com',
};

const name = SEARCH_WORD;
const { price, cost, billedAmount, internalText } = MARKERS;
const customFields = { remark: internalText };
const QUESTIONS = [{ key: 'pressure', label: 'Pressure' }];

async function createSettings({ createRow }) {
  for (const entity of ['customer', 'branch', 'equipment', 'workOrder']) {
    await createRow('custom-field-defs', 'shared', { entity, key: 'remark', label: name });
  }
  await createRow('checklist-templates', 'shared', { name });
  await createRow('questionnaire-templates', 'shared', { name });
  for (const audience of ['staff', 'subcontractors', 'everyone']) {
    await createRow('articles', audience, { title: name, audience });
  }
}

async function createInventory({ admin, createRow }) {
  const partId = await createRow('parts', 'shared', { sku: 'F1', name, price, cost });
  const truckId = await createRow('warehouses', 'truck', { name, kind: 'truck' });
  const shopId = await createRow('warehouses', 'shop', { name });
  for (const warehouseId of [truckId, shopId]) {
    await admin.create('stock-movements', { kind: 'adjustment', partId, warehouseId, quantity: 10, reason: name });
  }
  return { partId, truckId, shopId };
}

async function createPurchasing({ admin, createRow }, { partId, shopId }) {
  const supplierId = await createRow('suppliers', 'shared', { name });
  await createRow('supplier-parts', 'shared', { supplierId, partId, supplierSku: name });
  const purchaseOrderId = await createRow('purchase-orders', 'shared', { supplierId, receiveWarehouseId: shopId });
  const line = { purchaseOrderId, partId, qtyOrdered: 1000, unitCost: cost };
  const poLineId = await createRow('purchase-order-lines', 'shared', line);
  await admin.update('purchase-orders', purchaseOrderId, { status: 'sent' });
  await createRow('receptions', 'shared', { purchaseOrderId, lines: [{ poLineId, qty: 1 }] });
  return { supplierId, purchaseOrderId, poLineId };
}

async function createCustomer({ createRow }, label) {
  const customerId = await createRow('customers', label, {
    name,
    defaultRate: price,
    notes: internalText,
    customFields,
  });
  await createRow('labor-rates', label, { customerId, workType: 'repair', hourlyRate: price });
  const hoursBankId = await createRow('hours-banks', label, { customerId, purchasedHours: 1000 });
  await createRow('hours-bank-top-ups', label, { hoursBankId, hours: 5 });
  return { customerId, hoursBankId };
}

async function createNoteAndFile({ admin, createRow, labels }, label, workOrderId, isCustomerVisible) {
  const text = isCustomerVisible ? name : `${name} ${internalText}`;
  await createRow('notes', label, { workOrderId, body: text, isCustomerVisible });
  const { id } = await uploadFile(admin, { ownerId: workOrderId, fileName: `${text}.jpg`, isCustomerVisible });
  labels.set(id, label);
}

async function createWholeWorkOrder(builder, label, { customerId, partId, truckId }, assigneeIds = []) {
  const createRow = (collection, fields) => builder.createRow(collection, label, fields);
  const branchId = await createRow('branches', { customerId, name, customFields });
  const contactId = await createRow('contacts', { customerId, name });
  const equipmentId = await createRow('equipment', {
    customerId,
    serial: label,
    name,
    notes: internalText,
    customFields,
  });
  const interval = { intervalValue: 1, intervalUnit: 'month', startDate: '2999-01-01' };
  await createRow('maintenance-schedules', { equipmentId, description: name, ...interval });
  const references = { customerId, branchId, contactId, equipmentId, assigneeIds };
  const texts = { description: name, statusReason: internalText, customFields };
  const workOrderId = await createRow('work-orders', { ...references, ...texts });

  const children = {
    'labor-entries': { startedAt: '2026-11-02T09:00:00Z', endedAt: '2026-11-02T10:00:00Z', description: name },
    visits: { startsAt: '2026-11-02T09:00:00Z', endsAt: '2026-11-02T10:00:00Z' },
    'work-order-tasks': { label: name },
    'questionnaire-responses': { name, questions: QUESTIONS },
    'part-usages': { partId, warehouseId: truckId, quantity: 1 },
    'planned-parts': { partId, qty: 5 },
    'extra-charges': { description: name, unitPrice: price },
    'billing-records': { laborAmount: billedAmount, invoiceReference: name },
  };
  for (const [collection, fields] of Object.entries(children)) await createRow(collection, { workOrderId, ...fields });
  await createNoteAndFile(builder, label, workOrderId, true);
  return { workOrderId, equipmentId };
}

/** Adds a user whose edit overwrites the admin's, so that both get a notification. */
async function addNotifiedUser({ admin, labels }, label, role, fields) {
  const emailDomain = role === 'portal' ? 'customer.example.com' : MARKERS.staffEmail;
  const client = await addUser(admin, role, { email: `${label}-${admin.user.id}@${emailDomain}`, ...fields });
  labels.set(client.user.id, label);
  await admin.update('users', client.user.id, { name: 'Overwritten' });
  await client.push([buildUpdate('user', client.user, { name })]);
  return client;
}

async function createApiKeyClient({ admin }, isReadOnly) {
  const { key } = await admin.create('api-keys', { label: name, isReadOnly });
  return createTestClient(admin.server, { token: key });
}

async function createClients(builder, { truckId, customerId }) {
  return {
    admin: builder.admin,
    dispatcher: await addNotifiedUser(builder, 'dispatcher', 'dispatcher'),
    apiKey: await createApiKeyClient(builder, false),
    readOnlyKey: await createApiKeyClient(builder, true),
    technician: await addNotifiedUser(builder, 'technician', 'technician', { defaultWarehouseId: truckId }),
    subcontractor: await addNotifiedUser(builder, 'subcontractor', 'subcontractor', { defaultWarehouseId: truckId }),
    portal: await addNotifiedUser(builder, 'portal', 'portal', { customerId }),
  };
}

/**
 * Creates a company with rows of every entity, and a client for each role and each kind of API key.
 * `labels` maps a row's id to a name for its place in the company:
 * - customers and their rates and banks: `own` (the portal user's) and `other`;
 * - work orders with their children, branch, contact and equipment: `assigned` (to the technician and the
 *   subcontractor) and `unassigned` for the own customer, and `other`; `internal` is a note and a file of `assigned`;
 * - warehouses: `truck` (the subcontractor's) and `shop`; articles: their audience; users: their role.
 * `ids` holds those of the own customer, the assigned work order and the shared rows.
 */
export async function populateCompany(server) {
  const admin = await signUpCompany(server, { name });
  await admin.request('PATCH', '/api/v1/company', { defaultRate: price });
  const labels = new Map([[admin.user.id, 'admin']]);

  async function createRow(collection, label, fields) {
    const { id } = await admin.create(collection, fields);
    labels.set(id, label);
    return id;
  }

  const builder = { admin, labels, createRow };
  await createSettings(builder);
  const inventoryIds = await createInventory(builder);
  const purchasingIds = await createPurchasing(builder, inventoryIds);
  const ownIds = { ...inventoryIds, ...(await createCustomer(builder, 'own')) };
  const otherIds = { ...inventoryIds, ...(await createCustomer(builder, 'other')) };
  const clients = await createClients(builder, ownIds);
  await addNotifiedUser(builder, 'otherPortal', 'portal', { customerId: otherIds.customerId });

  const assigneeIds = [clients.technician.user.id, clients.subcontractor.user.id];
  const assignedIds = await createWholeWorkOrder(builder, 'assigned', ownIds, assigneeIds);
  await createNoteAndFile(builder, 'internal', assignedIds.workOrderId, false);
  await createWholeWorkOrder(builder, 'unassigned', ownIds);
  const { workOrderId: otherWorkOrderId } = await createWholeWorkOrder(builder, 'other', otherIds);

  return { admin, clients, labels, ids: { ...ownIds, ...purchasingIds, ...assignedIds, otherWorkOrderId } };
}
