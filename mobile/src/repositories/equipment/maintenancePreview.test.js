import { previewSchedule } from './maintenancePreview.js';

const today = '2027-01-11';
const MONTHLY = { startDate: '2027-01-31', intervalValue: '1', intervalUnit: 'month', leadDays: '7', active: true };

test('month ends do not drift', () => {
  expect(previewSchedule(MONTHLY, { today })).toEqual({
    dueDates: ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
    creationDate: '2027-01-24',
  });
});

test('a past start continues from today', () => {
  expect(previewSchedule({ ...MONTHLY, startDate: '2026-03-15' }, { today }).dueDates[0]).toBe('2027-01-15');
});

test('a work order whose lead time has begun is created today', () => {
  expect(previewSchedule({ ...MONTHLY, leadDays: '30' }, { today }).creationDate).toBe('2027-01-11');
});

test('a due date that already has its work order is left out', () => {
  const { dueDates } = previewSchedule(MONTHLY, { today, workOrders: [{ scheduleDueDate: '2027-01-31' }] });

  expect(dueDates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']);
});

test('a saved schedule with unchanged timing continues at its nextDue', () => {
  const savedSchedule = { ...MONTHLY, intervalValue: 1, nextDue: '2027-03-31' };

  expect(previewSchedule(MONTHLY, { today, savedSchedule }).dueDates[0]).toBe('2027-03-31');
});

test.each(['', '0', '1.5', 'x'])('the interval %j has no preview', (intervalValue) => {
  expect(previewSchedule({ ...MONTHLY, intervalValue }, { today })).toBeNull();
});
