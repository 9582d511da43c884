import { setUpWorkOrder } from '../../test/workOrderFixtures.js';
import { findCoverage } from './coverage.js';

test('serials are compared trimmed and without letter case', async () => {
  const { admin } = await setUpWorkOrder();
  await admin.create('equipment', { serial: 'ab-001' });

  await expect(admin.create('equipment', { serial: ' AB-001 ' })).rejects.toMatchObject({ code: 'duplicate_serial' });
});

test('equipment that moves to another customer leaves its branch', async () => {
  const { admin, customerId } = await setUpWorkOrder();
  const branch = await admin.create('branch', { customerId, name: 'Pier' });
  const { id } = await admin.create('equipment', { serial: 'A1', customerId, branchId: branch.id });
  const otherCustomer = await admin.create('customer', { name: 'Bakery' });

  expect((await admin.update('equipment', id, { customerId: otherCustomer.id })).branchId).toBeNull();
});

test("a portal user cannot be the equipment's technician", async () => {
  const { admin, customerId } = await setUpWorkOrder();
  const portalUser = await admin.addUser('portal', { customerId });

  const result = admin.create('equipment', { serial: 'A1', technicianId: portalUser.id });

  await expect(result).rejects.toMatchObject({ code: 'invalid_assignee', field: 'technicianId' });
});

test.each([
  ['2027-03-01', 'warranty'],
  ['2027-03-02', 'contract'],
  ['2028-01-01', null],
])('the coverage on %s is %s', (calendarDate, expected) => {
  expect(findCoverage({ warrantyEnd: '2027-03-01', contractEnd: '2027-12-31' }, calendarDate)).toBe(expected);
});
