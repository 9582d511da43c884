import fc from 'fast-check';
import { toInstant } from '../../test/createTestCompany.js';
import { setUpInventory } from '../../test/inventoryFixtures.js';
import { sumDecimals } from '../values/decimals.js';
import { getMovementEffect } from './stockLedger.js';

/** Adds writes to the truck's stock of 10. Each takes a quantity and the time at which it happened. */
async function setUpLedger() {
  const fixture = await setUpInventory();
  const { worker, workOrderId, partId, truckId, shopId } = fixture;
  const createRow = (entity, fields, time) =>
    worker.create(entity, { partId, warehouseId: truckId, ...fields }, { occurredAt: toInstant(time) });

  return {
    ...fixture,
    useStock: (quantity, time) => createRow('partUsage', { workOrderId, quantity }, time),
    countStock: (countedQuantity, time) => createRow('stockMovement', { kind: 'count', countedQuantity }, time),
    transferStock: (quantity, time) =>
      createRow('stockMovement', { kind: 'transfer', quantity, destinationWarehouseId: shopId }, time),
  };
}

test('a count stores its difference from the stock', async () => {
  const { countStock, truckId, getOnHand } = await setUpLedger();

  const movement = await countStock(8, '10:00');

  expect([movement.quantity, getOnHand(truckId)]).toEqual(['-2', '8']);
});

test('a count stands when an earlier usage arrives after it', async () => {
  const { countStock, useStock, truckId, getOnHand } = await setUpLedger();
  await countStock(7, '10:00');

  await useStock(3, '09:00');

  expect(getOnHand(truckId)).toBe('7');
});

test('a count stands when an earlier usage is corrected after it', async () => {
  const { admin, countStock, useStock, truckId, getOnHand } = await setUpLedger();
  const usage = await useStock(25, '09:00');
  await countStock('7.5', '10:00');

  await admin.update('partUsage', usage.id, { quantity: '2.5' });

  expect(getOnHand(truckId)).toBe('7.5');
});

test('a later usage stays deducted when the count arrives after it', async () => {
  const { countStock, useStock, truckId, getOnHand } = await setUpLedger();
  await useStock(3, '11:00');

  await countStock(8, '10:00');

  expect(getOnHand(truckId)).toBe('5');
});

test('a late transfer is offset only in the counted warehouse', async () => {
  const { countStock, transferStock, truckId, shopId, getOnHand } = await setUpLedger();
  await countStock(6, '10:00');

  await transferStock(4, '09:00');

  expect([getOnHand(truckId), getOnHand(shopId)]).toEqual(['6', '4']);
});

test('in any order of arrival, stock and the sum of its movements equal the result in time order', async () => {
  const writes = [
    ({ useStock }) => useStock(1, '08:00'),
    ({ countStock }) => countStock(12, '09:00'),
    ({ transferStock }) => transferStock(2, '10:00'),
    ({ countStock }) => countStock(9, '11:00'),
    ({ useStock }) => useStock('0.5', '12:00'),
    ({ transferStock }) => transferStock(3, '13:00'),
  ];
  const property = fc.asyncProperty(fc.shuffledSubarray(writes, { minLength: 6 }), async (shuffledWrites) => {
    const ledger = await setUpLedger();
    const { admin, truckId, getOnHand } = ledger;

    for (const runWrite of shuffledWrites) await runWrite(ledger);

    const effects = admin.listRows('stockMovement').map((movement) => getMovementEffect(movement, truckId));
    expect([getOnHand(truckId), sumDecimals(effects).toString()]).toEqual(['5.5', '5.5']);
  });

  await fc.assert(property, { seed: 20270111, numRuns: 60 });
});

test.each([
  [{ kind: 'adjustment', quantity: 0 }, 'quantity'],
  [{ kind: 'count' }, 'countedQuantity'],
  [{ kind: 'transfer', quantity: -1 }, 'quantity'],
  [{ kind: 'transfer', quantity: 1 }, 'destinationWarehouseId'],
  [{ kind: 'reception', quantity: 1 }, 'kind'],
])('the movement %j is refused for its %s', async (fields, field) => {
  const { admin, partId, truckId } = await setUpInventory();

  const result = admin.create('stockMovement', { partId, warehouseId: truckId, ...fields });

  await expect(result).rejects.toMatchObject({ code: 'validation_failed', field });
});

test('a transfer to the same warehouse is refused', async () => {
  const { admin, partId, truckId } = await setUpInventory();
  const transfer = { kind: 'transfer', partId, quantity: 1, warehouseId: truckId, destinationWarehouseId: truckId };

  await expect(admin.create('stockMovement', transfer)).rejects.toMatchObject({ details: { rule: 'sameWarehouse' } });
});

test('a technician cannot adjust stock', async () => {
  const { worker, partId, truckId } = await setUpInventory();

  const result = worker.create('stockMovement', { kind: 'adjustment', partId, warehouseId: truckId, quantity: 5 });

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});
