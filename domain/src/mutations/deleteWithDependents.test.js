import { createTestCompany } from '../../test/createTestCompany.js';
import { setUpInventory } from '../../test/inventoryFixtures.js';
import { setUpWorkOrder } from '../../test/workOrderFixtures.js';

async function setUpCustomerWithBranch() {
  const admin = await createTestCompany();
  const { id: customerId } = await admin.create('customer', { name: 'Harbor Market' });
  const { id: branchId } = await admin.create('branch', { customerId, name: 'Pier' });
  const { id: contactId } = await admin.create('contact', { customerId, branchId, name: 'Hélène' });
  return { admin, customerId, branchId, contactId };
}

test('a customer with work orders cannot be deleted', async () => {
  const { admin, customerId } = await setUpWorkOrder();

  await expect(admin.delete('customer', customerId)).rejects.toMatchObject({ code: 'customer_has_work_orders' });
});

test('a customer with work orders can be archived', async () => {
  const { admin, customerId } = await setUpWorkOrder();

  const customer = await admin.update('customer', customerId, { archivedAt: '2027-01-11T09:00:00Z' });

  expect(customer.archivedAt).toBe('2027-01-11T09:00:00.000Z');
});

test('deleting a customer deletes its branches and contacts', async () => {
  const { admin, customerId } = await setUpCustomerWithBranch();

  await admin.delete('customer', customerId);

  expect([...admin.listRows('branch'), ...admin.listRows('contact')]).toEqual([]);
});

test('deleting a branch clears it from its contacts', async () => {
  const { admin, branchId, contactId } = await setUpCustomerWithBranch();

  await admin.delete('branch', branchId);

  expect(admin.getRow('contact', contactId).branchId).toBeNull();
});

test('a refused deletion keeps the rows that it would have cascaded to', async () => {
  const { admin, customerId } = await setUpCustomerWithBranch();
  await admin.create('equipment', { customerId, serial: 'A1' });

  const result = admin.delete('customer', customerId);

  await expect(result).rejects.toMatchObject({ code: 'record_in_use', details: { usedBy: 'equipment' } });
  expect(admin.listRows('branch')).toHaveLength(1);
});

test('a customer that a purchase order ships to cannot be deleted', async () => {
  const { admin, customerId } = await setUpCustomerWithBranch();
  const { id: supplierId } = await admin.create('supplier', { name: 'Polar Supply' });
  await admin.create('purchaseOrder', { supplierId, shipToKind: 'customer', shipToId: customerId });

  await expect(admin.delete('customer', customerId)).rejects.toMatchObject({ details: { usedBy: 'purchaseOrder' } });
});

test('a part with stock movements cannot be deleted', async () => {
  const { admin, partId } = await setUpInventory();

  await expect(admin.delete('part', partId)).rejects.toMatchObject({ code: 'record_in_use' });
});

test('deleting equipment deletes its schedules', async () => {
  const admin = await createTestCompany();
  const { id: equipmentId } = await admin.create('equipment', { serial: 'A1' });
  await admin.create('maintenanceSchedule', { equipmentId, intervalValue: 1, intervalUnit: 'month' });

  await admin.delete('equipment', equipmentId);

  expect(admin.listRows('maintenanceSchedule')).toEqual([]);
});

test('a contact with active portal access cannot be deleted', async () => {
  const { admin, customerId, contactId } = await setUpCustomerWithBranch();
  const portalUser = await admin.addUser('portal', { customerId });
  await admin.update('contact', contactId, { portalUserId: portalUser.id });

  await expect(admin.delete('contact', contactId)).rejects.toMatchObject({ code: 'contact_has_portal_access' });
});
