import fc from 'fast-check';
import { ignoreDomainError } from '../../test/domainErrors.js';
import { setUpInventory } from '../../test/inventoryFixtures.js';
import { setStatus } from '../../test/workOrderFixtures.js';
import { isOpen } from '../workOrders/workOrderValues.js';

/** Plans 5 units on the work order. */
async function setUpPlan() {
  const fixture = await setUpInventory({ type: 'information' });
  const { admin, workOrderId, partId } = fixture;
  const { id } = await admin.create('plannedPart', { workOrderId, partId, qty: 5 });
  return { ...fixture, id, getToPlan: () => admin.getRow('partDemand', partId).toPlan };
}

test.each([
  ['partUsage', { quantity: 2 }, '3'],
  ['partUsage', { quantity: 7 }, '0'],
  ['extraCharge', { quantity: 4, description: 'Filter, bought locally' }, '1'],
])('of 5 planned, a %s of %j leaves %s to plan', async (entity, fields, expected) => {
  const { worker, workOrderId, partId, getToPlan } = await setUpPlan();

  await worker.create(entity, { workOrderId, partId, ...fields });

  expect(getToPlan()).toBe(expected);
});

test('a usage on another work order leaves the plan alone', async () => {
  const { worker, customerId, partId, getToPlan } = await setUpPlan();
  const otherWorkOrder = await worker.create('workOrder', { customerId, description: 'Leak' });

  await worker.create('partUsage', { workOrderId: otherWorkOrder.id, partId, quantity: 2 });

  expect(getToPlan()).toBe('5');
});

test.each(['completed', 'cancelled'])('a %s work order has nothing to plan', async (status) => {
  const { admin, workOrderId, getToPlan } = await setUpPlan();

  await setStatus(admin, workOrderId, status);

  expect(getToPlan()).toBe('0');
});

test('deleting a planned part removes its demand', async () => {
  const { admin, id, getToPlan } = await setUpPlan();

  await admin.delete('plannedPart', id);

  expect(getToPlan()).toBe('0');
});

describe('after any sequence of plans, usages, charges and status changes', () => {
  const step = fc.record({
    action: fc.constantFrom('create', 'create', 'update', 'delete', 'setStatus'),
    entity: fc.constantFrom('plannedPart', 'plannedPart', 'partUsage', 'extraCharge'),
    status: fc.constantFrom('in_progress', 'in_progress', 'on_hold', 'completed', 'closed', 'cancelled'),
    quantity: fc.integer({ min: 1, max: 12 }).map((halves) => halves / 2),
    index: fc.nat(99),
  });

  async function runStep({ admin, worker, partId }, { action, entity, status, quantity, index }) {
    const pickRow = (name) => admin.listRows(name)[index % admin.listRows(name).length];
    const workOrderId = pickRow('workOrder').id;
    const fields = {
      plannedPart: { qty: quantity },
      partUsage: { quantity },
      extraCharge: { quantity, description: 'Filter' },
    }[entity];

    if (action === 'setStatus') return setStatus(admin, workOrderId, status, 'Correction');
    if (action === 'create') return worker.create(entity, { workOrderId, partId, ...fields });
    const row = pickRow(entity);
    return row && (action === 'update' ? admin.update(entity, row.id, fields) : admin.delete(entity, row.id));
  }

  function calculateShortage(admin, workOrderId) {
    const sumField = (entity, field) =>
      admin.listRows(entity, { workOrderId }).reduce((total, row) => total + Number(row[field]), 0);
    const consumedQuantity = sumField('partUsage', 'quantity') + sumField('extraCharge', 'quantity');
    return Math.max(0, sumField('plannedPart', 'qty') - consumedQuantity);
  }

  test('toPlan equals what the open work orders have planned and not consumed', async () => {
    const property = fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const fixture = await setUpPlan();
      const { admin, worker, customerId, getToPlan } = fixture;
      await worker.create('workOrder', { customerId, description: 'Leak', type: 'information' });

      for (const step of steps) await runStep(fixture, step).catch(ignoreDomainError);

      const openWorkOrders = admin.listRows('workOrder').filter(isOpen);
      const expectedToPlan = openWorkOrders.reduce((total, { id }) => total + calculateShortage(admin, id), 0);
      expect(getToPlan()).toBe(String(expectedToPlan));
    });

    await fc.assert(property, { seed: 20270111, numRuns: 60 });
  });
});
