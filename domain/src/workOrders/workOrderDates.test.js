import { isPastDue, wasEverFinished } from './workOrderDates.js';

describe('isPastDue', () => {
  test.each([
    ['assigned', '2027-01-10', true],
    ['assigned', '2027-01-11', false],
    ['assigned', null, false],
    ['completed', '2027-01-10', false],
  ])('status %s with dueDate %s gives %s on 2027-01-11', (status, dueDate, expected) => {
    expect(isPastDue({ status, dueDate }, '2027-01-11')).toBe(expected);
  });
});

describe('wasEverFinished', () => {
  const buildStatusEvent = (to) => ({ kind: 'status_changed', details: { to } });

  test('is true for a work order that was completed and sent back', () => {
    expect(wasEverFinished({ status: 'in_progress' }, ['completed', 'in_progress'].map(buildStatusEvent))).toBe(true);
  });

  test('is false for a work order that was only held and resumed', () => {
    expect(wasEverFinished({ status: 'in_progress' }, ['on_hold', 'in_progress'].map(buildStatusEvent))).toBe(false);
  });
});
