import fc from 'fast-check';
import { toInstant } from '../../test/createTestCompany.js';
import { ignoreDomainError } from '../../test/domainErrors.js';
import { logLabor, setUpWorkOrder, startTimer } from '../../test/workOrderFixtures.js';
import { sumDecimals } from '../values/decimals.js';

/** Creates a work order that uses hours banks, and one bank per item of `bankFields`. */
async function setUpBanks(bankFields, options) {
  const fixture = await setUpWorkOrder({ useHoursBank: true, ...options });
  const { admin, customerId } = fixture;
  for (const fields of bankFields) await admin.create('hoursBank', { customerId, purchasedHours: 10, ...fields });
  return { ...fixture, listUsedHours: () => admin.listRows('hoursBank').map((bank) => bank.usedHours) };
}

test.each([
  [10, true],
  [0, false],
])('with %d hours left, useHoursBank defaults to %s', async (purchasedHours, expected) => {
  const { admin, customerId } = await setUpBanks([{ purchasedHours }]);

  expect((await admin.create('workOrder', { customerId, description: 'Leak' })).useHoursBank).toBe(expected);
});

test.each([
  ['the bank that expires first', [{ expiresOn: '2027-09-01' }, { expiresOn: '2027-03-01' }], ['0.00', '2.00']],
  ['a bank with an expiry before one without', [{}, { expiresOn: '2030-01-01' }], ['0.00', '2.00']],
  ['a bank with hours before an empty one', [{ purchasedHours: 0, expiresOn: '2027-03-01' }, {}], ['0.00', '2.00']],
  ['one bank, overdrawing it', [{ purchasedHours: 1, expiresOn: '2027-03-01' }, {}], ['2.00', '0.00']],
  ['an empty bank when there is no other', [{ purchasedHours: 0 }], ['2.00']],
  ['no bank when all had expired', [{ expiresOn: '2027-01-10' }], ['0.00']],
])('two hours are charged to %s', async (_, bankFields, expectedHours) => {
  const { worker, workOrderId, listUsedHours } = await setUpBanks(bankFields);

  await logLabor(worker, workOrderId);

  expect(listUsedHours()).toEqual(expectedHours);
});

test("the day of the work is in the company's time zone", async () => {
  const options = { timeZone: 'Pacific/Honolulu' };
  const { worker, workOrderId, listUsedHours } = await setUpBanks([{ expiresOn: '2027-01-10' }], options);

  await logLabor(worker, workOrderId, { startedAt: '2027-01-11T06:00:00Z', endedAt: '2027-01-11T07:00:00Z' });

  expect(listUsedHours()).toEqual(['1.00']);
});

test('editing billable hours corrects the bank', async () => {
  const { worker, workOrderId, listUsedHours } = await setUpBanks([{}]);
  const { id } = await logLabor(worker, workOrderId);

  await worker.update('laborEntry', id, { billableHours: '0,25' });

  expect(listUsedHours()).toEqual(['0.25']);
});

test('deleting an entry refunds the bank', async () => {
  const { worker, workOrderId, listUsedHours } = await setUpBanks([{}]);
  const { id } = await logLabor(worker, workOrderId);

  await worker.delete('laborEntry', id);

  expect(listUsedHours()).toEqual(['0.00']);
});

test.each([{ useHoursBank: false }, { laborBillingType: 'warranty' }])('the update %j refunds it', async (fields) => {
  const { admin, worker, workOrderId, listUsedHours } = await setUpBanks([{}]);
  await logLabor(worker, workOrderId);

  await admin.update('workOrder', workOrderId, fields);

  expect(listUsedHours()).toEqual(['0.00']);
});

test('switching useHoursBank on charges earlier entries', async () => {
  const { admin, worker, workOrderId, listUsedHours } = await setUpBanks([{}], { useHoursBank: false });
  await logLabor(worker, workOrderId);

  await admin.update('workOrder', workOrderId, { useHoursBank: true });

  expect(listUsedHours()).toEqual(['2.00']);
});

test('purchasedHours includes the top-ups that were not deleted', async () => {
  const { admin } = await setUpBanks([{ purchasedHours: 10 }]);
  const [{ id: hoursBankId }] = admin.listRows('hoursBank');
  await admin.create('hoursBankTopUp', { hoursBankId, hours: 5 });
  const mistakenTopUp = await admin.create('hoursBankTopUp', { hoursBankId, hours: 50 });

  await admin.delete('hoursBankTopUp', mistakenTopUp.id);

  expect(admin.getRow('hoursBank', hoursBankId).purchasedHours).toBe('15.00');
});

describe('after any sequence of labor and work order edits', () => {
  const time = fc.constantFrom('07:00', '08:20', '09:45', '13:10');
  const billableHours = fc.integer({ min: 0, max: 400 }).map((hundredths) => hundredths / 100);
  const entryFields = fc.record(
    { billableHours, endedAt: time.map(toInstant), startedAt: fc.constant('2027-01-10T22:00:00Z') },
    { requiredKeys: [] },
  );
  const workOrderFields = fc.record(
    {
      useHoursBank: fc.boolean(),
      laborBillingType: fc.constantFrom('chargeable', 'chargeable', 'warranty'),
      type: fc.constantFrom('repair', 'support'),
      status: fc.constantFrom('in_progress', 'on_hold', 'completed', 'cancelled'),
      assigneeIds: fc.constant([]),
    },
    { requiredKeys: [] },
  );

  const WRITES = {
    logLabor: ({ admin, workOrder, step }) => logLabor(admin, workOrder.id, step.entryFields),
    startTimer: ({ worker, workOrder, step }) => startTimer(worker, workOrder.id, step.time),
    editEntry: ({ admin, entry, step }) => entry && admin.update('laborEntry', entry.id, step.entryFields),
    deleteEntry: ({ admin, entry }) => entry && admin.delete('laborEntry', entry.id),
    editWorkOrder: ({ admin, workOrder, step }) =>
      admin.update('workOrder', workOrder.id, { ...step.workOrderFields, statusReason: 'Correction' }),
    changeCustomer: ({ admin, workOrder, customer }) =>
      admin.update('workOrder', workOrder.id, { customerId: customer.id }),
  };
  const write = fc.constantFrom(...Object.keys(WRITES));
  const step = fc.record({ write, index: fc.nat(99), customerIndex: fc.nat(1), time, entryFields, workOrderFields });

  async function runStep({ admin, worker }, step) {
    const pickRow = (entity) => admin.listRows(entity)[step.index % admin.listRows(entity).length];
    const customer = admin.listRows('customer')[step.customerIndex];
    const rows = { workOrder: pickRow('workOrder'), entry: pickRow('laborEntry'), customer };
    await WRITES[step.write]({ admin, worker, step, ...rows });
  }

  test("each bank's usedHours equals the billable hours of its entries", async () => {
    const property = fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const fixture = await setUpBanks([{ expiresOn: '2027-01-10' }, { purchasedHours: 3 }, { purchasedHours: 4 }]);
      const { admin, worker } = fixture;
      const { id: customerId } = await admin.create('customer', { name: 'Bakery' });
      await admin.create('hoursBank', { customerId, purchasedHours: 5 });
      await worker.create('workOrder', { customerId, description: 'Leak' });

      for (const step of steps) await runStep(fixture, step).catch(ignoreDomainError);

      for (const bank of admin.listRows('hoursBank')) {
        const entries = admin.listRows('laborEntry', { hoursBankId: bank.id });
        expect(bank.usedHours).toBe(sumDecimals(entries.map((entry) => entry.billableHours)).toFixed(2));
      }
    });

    await fc.assert(property, { seed: 20270111, numRuns: 60 });
  });
});
