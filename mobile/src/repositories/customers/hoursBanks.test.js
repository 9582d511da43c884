import { buildPartialStatement, findReportedBank } from './hoursBanks.js';

const BANK = {
  id: 'bank',
  purchasedHours: '10.00',
  usedHours: '4.00',
  expiresOn: null,
  createdAt: '2027-01-01T00:00:00Z',
};
const ENTRY = { id: 'entry', hoursBankId: 'bank', startedAt: '2027-01-05T09:00:00Z', billableHours: '4.00' };

test('a statement with every labor entry has running balances', () => {
  expect(buildPartialStatement(BANK, [], [ENTRY])).toMatchObject([{ balance: '6.00' }, { balance: '10.00' }]);
});

test('a statement that lacks labor entries lists their hours as one line, without running balances', () => {
  expect(buildPartialStatement({ ...BANK, usedHours: '6.50' }, [], [ENTRY])).toMatchObject([
    { kind: 'labor', hours: '-4.00', balance: null },
    { kind: 'opening', hours: '10.00', balance: null },
    { kind: 'unlisted', hours: '-2.50', balance: null },
  ]);
});

describe('with an overdrawn bank and a fresh one', () => {
  const banks = [
    { ...BANK, usedHours: '11.00' },
    { ...BANK, id: 'fresh' },
  ];

  test('a work order that was charged to the overdrawn bank reports that bank', () => {
    expect(findReportedBank(banks, [ENTRY], '2027-01-11').id).toBe('bank');
  });

  test('another work order reports the fresh bank', () => {
    expect(findReportedBank(banks, [], '2027-01-11').id).toBe('fresh');
  });
});
