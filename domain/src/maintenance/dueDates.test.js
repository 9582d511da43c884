import { createTestCompany } from '../../test/createTestCompany.js';
import { listDueDates } from './dueDates.js';

test.each([
  [1, 'month', '2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31']],
  [12, 'month', '2024-02-29', ['2027-02-28', '2028-02-29', '2029-02-28']],
  [2, 'week', '2026-12-21', ['2027-01-04', '2027-01-18', '2027-02-01']],
  [1, 'day', '1990-06-01', ['2027-01-01', '2027-01-02', '2027-01-03']],
])('due dates every %d %s are counted from the start date %s', (intervalValue, intervalUnit, startDate, expected) => {
  expect(listDueDates({ intervalValue, intervalUnit, startDate }, '2027-01-01', 3)).toEqual(expected);
});

describe('nextDue of a schedule saved on January 11', () => {
  async function setUpSchedule(fields, timeZone) {
    const admin = await createTestCompany({ timeZone });
    const { id: equipmentId } = await admin.create('equipment', { serial: 'A1' });
    const monthlyFields = { equipmentId, intervalValue: 1, intervalUnit: 'month' };
    return { admin, equipmentId, schedule: await admin.create('maintenanceSchedule', { ...monthlyFields, ...fields }) };
  }

  test('is the first due date from today when the start is past', async () => {
    const { schedule } = await setUpSchedule({ startDate: '2025-06-05' });

    expect(schedule.nextDue).toBe('2027-02-05');
  });

  test("is today in the company's time zone when the start is omitted", async () => {
    const { schedule } = await setUpSchedule({}, 'Pacific/Auckland');

    expect(schedule.nextDue).toBe('2027-01-12');
  });

  test('follows a new interval', async () => {
    const { admin, schedule } = await setUpSchedule({ startDate: '2027-01-05' });

    const { nextDue } = await admin.update('maintenanceSchedule', schedule.id, { intervalUnit: 'week' });

    expect(nextDue).toBe('2027-01-12');
  });

  test('skips, on reactivation, a due date that has its work order', async () => {
    const { admin, equipmentId, schedule } = await setUpSchedule({ startDate: '2027-01-11', active: false });
    const assignedFields = { scheduleId: schedule.id, scheduleDueDate: '2027-01-11' };
    await admin.create('workOrder', { equipmentId, description: 'Tune-up' }, { assignedFields });

    expect((await admin.update('maintenanceSchedule', schedule.id, { active: true })).nextDue).toBe('2027-02-11');
  });
});
