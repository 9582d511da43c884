import { findChangesAfterSigning } from './findChangesAfterSigning.js';

const SIGNED_AT = '2027-01-11T10:00:00.000Z';

test.each([
  [['labor_edited'], 'hours'],
  [['part_removed'], 'parts'],
  [['timer_stopped', 'part_added'], 'hoursAndParts'],
  [['status_changed', 'charge_added', 'timer_started'], null],
])('later events %j give %s', (kinds, expectedChanges) => {
  const events = kinds.map((kind) => ({ kind, createdAt: '2027-01-11T10:05:00.000Z' }));

  expect(findChangesAfterSigning(events, SIGNED_AT)).toBe(expectedChanges);
});

test('ignores work that was recorded before signing', () => {
  const events = [{ kind: 'timer_stopped', createdAt: '2027-01-11T09:59:00.000Z' }];

  expect(findChangesAfterSigning(events, SIGNED_AT)).toBeNull();
});
