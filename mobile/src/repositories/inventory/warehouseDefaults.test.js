import { selectMainWarehouse, selectMovementWarehouses, selectSourceWarehouse } from './warehouseDefaults.js';

const TRUCK = { id: 'truck', kind: 'truck', createdAt: '2027-01-01T09:00:00.000Z' };
const SITE = { id: 'site', kind: 'site', createdAt: '2027-01-02T09:00:00.000Z' };

test('a user without a default takes parts from the only warehouse', () => {
  expect(selectSourceWarehouse([SITE], { defaultWarehouseId: null }).id).toBe('site');
});

test('a user without a default must choose among several warehouses', () => {
  expect(selectSourceWarehouse([SITE, TRUCK], { defaultWarehouseId: null })).toBeNull();
});

test('a site is the main warehouse even when a truck is older', () => {
  expect(selectMainWarehouse([TRUCK, SITE]).id).toBe('site');
});

test("a new transfer goes from the main warehouse to the user's own", () => {
  const fields = selectMovementWarehouses([TRUCK, SITE], { defaultWarehouseId: 'truck' }, { kind: 'transfer' });

  expect(fields).toEqual({ warehouseId: 'site', destinationWarehouseId: 'truck' });
});
