import { setUpInventory } from '../../test/inventoryFixtures.js';

/** Uses 3 of the 10 units on the truck. */
async function setUpUsage() {
  const fixture = await setUpInventory();
  const { worker, workOrderId, partId } = fixture;
  const { id } = await worker.create('partUsage', { workOrderId, partId, quantity: 3 });
  return { ...fixture, id };
}

test("a usage is deducted from the technician's default warehouse", async () => {
  const { truckId, getOnHand } = await setUpUsage();

  expect(getOnHand(truckId)).toBe('7');
});

test('a usage may take stock below zero', async () => {
  const { worker, workOrderId, partId, truckId, getOnHand } = await setUpInventory();

  await worker.create('partUsage', { workOrderId, partId, quantity: 12 });

  expect(getOnHand(truckId)).toBe('-2');
});

test('a new quantity changes stock by the difference', async () => {
  const { worker, id, truckId, getOnHand } = await setUpUsage();

  await worker.update('partUsage', id, { quantity: 1 });

  expect(getOnHand(truckId)).toBe('9');
});

test('a new warehouse moves the deduction', async () => {
  const { worker, id, truckId, shopId, getOnHand } = await setUpUsage();

  await worker.update('partUsage', id, { warehouseId: shopId });

  expect([getOnHand(truckId), getOnHand(shopId)]).toEqual(['10', '-3']);
});

test('deleting a usage restores the stock', async () => {
  const { worker, id, truckId, getOnHand } = await setUpUsage();

  await worker.delete('partUsage', id);

  expect(getOnHand(truckId)).toBe('10');
});

test('a usage keeps the name, price and cost that the part had when it was accepted', async () => {
  const { admin, worker, id, partId } = await setUpUsage();
  await admin.update('part', partId, { name: 'Filter XL', cost: 6, price: 14 });

  const usage = await worker.update('partUsage', id, { quantity: 4 });

  expect(usage).toMatchObject({ partName: 'Filter', unitCost: '4.00', unitPrice: '9.00' });
});

test('a user without a default warehouse must name one', async () => {
  const { admin, workOrderId, partId } = await setUpInventory();

  const result = admin.create('partUsage', { workOrderId, partId, quantity: 1 });

  await expect(result).rejects.toMatchObject({ field: 'warehouseId', details: { rule: 'required' } });
});

test('a subcontractor cannot take parts from another warehouse', async () => {
  const { worker, workOrderId, partId, shopId } = await setUpInventory({ workerRole: 'subcontractor' });

  const result = worker.create('partUsage', { workOrderId, partId, quantity: 1, warehouseId: shopId });

  await expect(result).rejects.toMatchObject({ code: 'forbidden', field: 'warehouseId' });
});
