import { createRowCache } from '#sync/cache/createRowCache.js';
import { listWaitingWorkOrders } from './partOrders.js';

const LINES = [{ partId: 'pump' }];

function listWaitingIds({ status = 'on_hold', remainingQty = '1', purchaseOrder = { shipToKind: 'company' } }) {
  const database = createRowCache();
  database.setRow('workOrder', 'leak', { id: 'leak', status, customerId: 'harbor' });
  database.setRow('plannedPart', 'plan', { id: 'plan', workOrderId: 'leak', partId: 'pump', remainingQty });
  return listWaitingWorkOrders(database, purchaseOrder, LINES).map(({ id }) => id);
}

test('a held work order that planned a delivered part is waiting', () => {
  expect(listWaitingIds({})).toEqual(['leak']);
});

test('a work order in progress is not waiting', () => {
  expect(listWaitingIds({ status: 'in_progress' })).toEqual([]);
});

test('a held work order that has used the part is not waiting', () => {
  expect(listWaitingIds({ remainingQty: '0' })).toEqual([]);
});

test("a work order is not waiting for another customer's shipment", () => {
  expect(listWaitingIds({ purchaseOrder: { shipToKind: 'customer', shipToId: 'linden' } })).toEqual([]);
});
