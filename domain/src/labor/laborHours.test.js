import { calculateWorkedHours, hasOverlap, isLongTimer, sumLabor } from './laborHours.js';

test.each([
  ['6 minutes', '2027-01-11T09:06:00Z', '0.10'],
  ['17 seconds', '2027-01-11T09:00:17Z', '0.00'],
  ['18 seconds', '2027-01-11T09:00:18Z', '0.01'],
])('rounds %s, ending at %s, to %s hours', (_, endedAt, expectedHours) => {
  expect(calculateWorkedHours('2027-01-11T09:00:00Z', endedAt)).toBe(expectedHours);
});

test('counts elapsed time across a daylight saving change', () => {
  expect(calculateWorkedHours('2027-03-14T01:00:00-06:00', '2027-03-14T04:00:00-05:00')).toBe('2.00');
});

test('a timer from 16:00 to 08:00 the next day is long', () => {
  expect(isLongTimer({ startedAt: '2027-01-11T16:00:00Z' }, '2027-01-12T08:00:00Z')).toBe(true);
});

test('a timer of exactly 10 hours is not long', () => {
  expect(isLongTimer({ startedAt: '2027-01-11T08:00:00Z' }, '2027-01-11T18:00:00Z')).toBe(false);
});

test('each line is rounded before the amounts are added', () => {
  const entry = { workedHours: '0.10', billableHours: '0.25', rate: '80.02' };

  expect(sumLabor([entry, entry])).toEqual({ workedHours: '0.20', billableHours: '0.50', amount: '40.02' });
});

test.each([
  ['shares time', { technicianId: 'a', startedAt: '2027-01-11T09:30:00Z' }, true],
  ['starts at its end', { technicianId: 'a', startedAt: '2027-01-11T10:00:00Z' }, false],
  ["is another technician's", { technicianId: 'b', startedAt: '2027-01-11T09:30:00Z' }, false],
])('hasOverlap with an entry that %s', (_, otherFields, expected) => {
  const entry = { id: '1', technicianId: 'a', startedAt: '2027-01-11T09:00:00Z', endedAt: '2027-01-11T10:00:00Z' };

  expect(hasOverlap(entry, [entry, { id: '2', endedAt: '2027-01-11T11:00:00Z', ...otherFields }])).toBe(expected);
});
