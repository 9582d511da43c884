import { buildStatement } from './buildStatement.js';

test('lists the opening hours, labor and top-ups with a running balance, newest first', () => {
  const bank = { id: 'bank', purchasedHours: '15.00', createdAt: '2027-01-01T09:00:00.000Z' };
  const topUp = { id: 'top-up', hours: '5.00', createdAt: '2027-01-03T09:00:00.000Z' };
  const entry = { id: 'entry', billableHours: '11.25', startedAt: '2027-01-02T09:00:00.000Z' };

  expect(buildStatement(bank, [topUp], [entry])).toMatchObject([
    { kind: 'topUp', hours: '5.00', balance: '3.75' },
    { kind: 'labor', hours: '-11.25', balance: '-1.25' },
    { kind: 'opening', hours: '10.00', balance: '10.00' },
  ]);
});
