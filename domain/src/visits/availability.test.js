import {
  calculateBookedFraction,
  listFreeIntervals,
  listOverlappingVisits,
  partitionByOverlap,
  summarizeAvailability,
} from './availability.js';

const toInstant = (time) => `2027-01-11T${time}:00.000Z`;

function buildInterval(start, end) {
  return { startsAt: toInstant(start), endsAt: toInstant(end) };
}

function buildVisits(...ranges) {
  return ranges.map((range) => ({ id: range, ...buildInterval(...range.split('-')) }));
}

const WORKDAY = buildInterval('08:00', '17:00');
const BEFORE_WORKDAY = toInstant('06:00');

describe('listFreeIntervals', () => {
  test('returns the gaps around unsorted visits', () => {
    const intervals = listFreeIntervals(buildVisits('13:00-15:00', '09:00-11:00'), WORKDAY, BEFORE_WORKDAY);

    expect(intervals).toEqual([
      buildInterval('08:00', '09:00'),
      buildInterval('11:00', '13:00'),
      buildInterval('15:00', '17:00'),
    ]);
  });

  test('leaves no gap after a visit that lies within a longer one', () => {
    const intervals = listFreeIntervals(buildVisits('08:00-14:00', '09:00-10:00'), WORKDAY, BEFORE_WORKDAY);

    expect(intervals).toEqual([buildInterval('14:00', '17:00')]);
  });

  test('omits a gap of under 30 minutes', () => {
    expect(listFreeIntervals(buildVisits('08:00-12:00', '12:29-17:00'), WORKDAY, BEFORE_WORKDAY)).toEqual([]);
  });

  test('omits the time that has passed', () => {
    const intervals = listFreeIntervals(buildVisits('09:00-10:00'), WORKDAY, toInstant('14:00'));

    expect(intervals).toEqual([buildInterval('14:00', '17:00')]);
  });

  test('ignores visits outside the workday', () => {
    expect(listFreeIntervals(buildVisits('06:00-07:00', '19:00-20:00'), WORKDAY, BEFORE_WORKDAY)).toEqual([WORKDAY]);
  });
});

describe('summarizeAvailability', () => {
  test.each([
    ['noVisits', [], WORKDAY],
    ['freeFrom', ['09:00-11:00', '13:00-15:00'], buildInterval('15:00', '17:00')],
    ['freeUntil', ['15:00-16:00'], buildInterval('08:00', '15:00')],
    ['freeBetween', ['08:00-10:00', '14:00-17:00'], buildInterval('10:00', '14:00')],
    ['bookedUntil', ['08:00-16:45'], { endsAt: toInstant('16:45') }],
  ])('returns %s for the visits %j', (kind, ranges, times) => {
    expect(summarizeAvailability(buildVisits(...ranges), WORKDAY, BEFORE_WORKDAY)).toEqual({ kind, ...times });
  });

  test('offers no free time once the workday has ended', () => {
    expect(summarizeAvailability([], WORKDAY, toInstant('17:00'))).toEqual({ kind: 'ended' });
  });
});

test('a visit overlaps neither itself nor the visit that starts at its end', () => {
  const visits = buildVisits('09:00-11:00', '10:59-12:00', '11:00-12:00');

  expect(listOverlappingVisits(visits[0], visits)).toEqual(buildVisits('10:59-12:00'));
});

test('the booked fraction counts overlapping time once', () => {
  expect(calculateBookedFraction(buildVisits('08:00-12:00', '10:00-12:30'), WORKDAY)).toBe(0.5);
});

test('partitionByOverlap separates only the visits that overlap', () => {
  const partitions = partitionByOverlap(buildVisits('08:00-10:00', '09:00-11:00', '10:00-12:00'));

  expect(partitions).toEqual([buildVisits('08:00-10:00', '10:00-12:00'), buildVisits('09:00-11:00')]);
});
