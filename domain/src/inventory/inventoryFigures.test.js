import { calculateInventoryFigures } from './inventoryFigures.js';

const NO_ROWS = { stocks: [], partDemands: [], purchaseOrders: [], purchaseOrderLines: [] };

function calculateFigures(rows, minQty = '5') {
  return calculateInventoryFigures({ ...NO_ROWS, parts: [{ id: 'filter', minQty }], ...rows }).get('filter');
}

test('a part without stock needs its minimum ordered', () => {
  expect(calculateFigures({})).toEqual({ minQty: '5', inStock: '0', toReceive: '0', toPlan: '0', toOrder: '5' });
});

test('adds the stock of all warehouses exactly', () => {
  const stocks = ['0.1', '0.2', '-1.005'].map((onHand) => ({ partId: 'filter', onHand }));

  expect(calculateFigures({ stocks }).inStock).toBe('-0.705');
});

test('ignores the stock of other parts', () => {
  expect(calculateFigures({ stocks: [{ partId: 'belt', onHand: '9' }] }).inStock).toBe('0');
});

test('planned parts raise the quantity to order', () => {
  expect(calculateFigures({ partDemands: [{ partId: 'filter', toPlan: '2.5' }] }).toOrder).toBe('7.5');
});

test('the quantity to order is never negative', () => {
  expect(calculateFigures({ stocks: [{ partId: 'filter', onHand: '9' }] }).toOrder).toBe('0');
});

test.each([
  ['draft', '0'],
  ['sent', '6'],
  ['partially_received', '6'],
  ['received', '0'],
  ['cancelled', '0'],
])('a %s purchase order with 4 of 10 received leaves %s to receive', (status, expected) => {
  const purchaseOrderLines = [{ purchaseOrderId: 'order', partId: 'filter', qtyOrdered: '10', qtyReceived: '4' }];

  expect(calculateFigures({ purchaseOrders: [{ id: 'order', status }], purchaseOrderLines }).toReceive).toBe(expected);
});
