import { buildTechnicianDay, listTeamDays, partitionOpenWorkOrders, suggestVisitTimes } from './schedule.js';

const DATE = '2027-01-11';
const toInstant = (time) => new Date(`${DATE}T${time}`).toISOString();

const ADMIN = { id: 'ines', name: 'Ines', role: 'admin', active: true };
const TECHNICIAN = { id: 'marco', name: 'Marco', role: 'technician', active: true };

function buildVisit(start, end, fields) {
  return {
    id: start,
    technicianId: 'marco',
    workOrder: { status: 'assigned' },
    startsAt: toInstant(start),
    endsAt: toInstant(end),
    ...fields,
  };
}

const buildSchedule = (visits, time = '07:00') => ({ visits, date: DATE, now: toInstant(time) });

describe('buildTechnicianDay', () => {
  test('frees the rest of a visit once its work order is completed', () => {
    const visit = buildVisit('08:00', '17:00', { workOrder: { status: 'completed' } });

    const day = buildTechnicianDay(TECHNICIAN, buildSchedule([visit], '10:10'));

    expect(day.freeIntervals).toEqual([{ kind: 'noVisits', startsAt: toInstant('10:30'), endsAt: toInstant('17:00') }]);
  });

  test.each([
    [
      'an evening visit',
      [buildVisit('08:00', '12:00'), buildVisit('19:00', '21:00')],
      '07:00',
      { kind: 'freeBetween', endsAt: toInstant('19:00') },
    ],
    ['an early visit', [buildVisit('05:00', '06:30')], '04:30', { kind: 'freeFrom', startsAt: toInstant('06:30') }],
    [
      'a visit that is running after 17:00',
      [buildVisit('16:00', '20:00')],
      '18:00',
      { kind: 'bookedUntil', endsAt: toInstant('20:00') },
    ],
  ])('takes the availability from %s', (title, visits, time, expectedAvailability) => {
    expect(buildTechnicianDay(TECHNICIAN, buildSchedule(visits, time)).availability).toMatchObject(
      expectedAvailability,
    );
  });

  test('includes a visit that began the day before', () => {
    const visit = buildVisit('22:00', '02:00', { startsAt: new Date('2027-01-10T22:00').toISOString() });

    expect(buildTechnicianDay(TECHNICIAN, buildSchedule([visit])).visits).toHaveLength(1);
  });
});

describe('listTeamDays', () => {
  const listNames = (users, visits) => listTeamDays(users, buildSchedule(visits)).map((day) => day.technician.name);

  test('omits an office user without a visit', () => {
    expect(listNames([ADMIN, TECHNICIAN], [])).toEqual(['Marco']);
  });

  test('lists an admin who works alone', () => {
    expect(listNames([ADMIN], [])).toEqual(['Ines']);
  });

  test('lists a deactivated technician who still has a visit', () => {
    expect(listNames([{ ...TECHNICIAN, active: false }], [buildVisit('09:00', '10:00')])).toEqual(['Marco']);
  });
});

describe('suggestVisitTimes', () => {
  test('skips a free interval that is too short', () => {
    const times = suggestVisitTimes('marco', 120, buildSchedule([buildVisit('09:00', '11:00')]));

    expect(times).toEqual({ startsAt: toInstant('11:00'), endsAt: toInstant('13:00') });
  });

  test('suggests the next half hour after the workday', () => {
    expect(suggestVisitTimes('marco', 60, buildSchedule([], '19:10')).startsAt).toBe(toInstant('19:30'));
  });
});

test('an open work order whose only visit has ended is unscheduled', () => {
  const workOrder = { id: 'cooler', status: 'in_progress', assigneeIds: ['marco'] };
  const schedule = buildSchedule([buildVisit('08:00', '09:00', { workOrderId: 'cooler' })], '09:00');

  expect(partitionOpenWorkOrders([workOrder], ADMIN, schedule)).toEqual({ unscheduled: [workOrder], scheduled: [] });
});
