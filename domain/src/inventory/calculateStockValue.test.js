import { calculateStockValue } from './calculateStockValue.js';

test('rounds each row half up before adding them', () => {
  const stocks = [{ onHand: '1' }, { onHand: '1' }];

  expect(calculateStockValue(stocks, () => '0.035')).toBe('0.08');
});

test('negative stock lowers the value', () => {
  const stocks = [{ onHand: '10' }, { onHand: '-2.5' }];

  expect(calculateStockValue(stocks, () => '4.00')).toBe('30.00');
});
