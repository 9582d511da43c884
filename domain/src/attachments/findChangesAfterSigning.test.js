import { calculateWorkDigests } from './calculateWorkDigests.js';
import { findChangesAfterSigning } from './findChangesAfterSigning.js';

const LABOR_ENTRY = { id: 'repair', billableHours: '1.50' };
const PART_USAGES = [
  { id: 'motor', quantity: '1' },
  { id: 'belt', quantity: '2' },
];
const SIGNED_WORK = { events: [], laborEntries: [LABOR_ENTRY], partUsages: PART_USAGES };
const SIGNATURE = { createdAt: '2027-01-11T10:00:00.000Z', ...calculateWorkDigests(SIGNED_WORK) };

const findChanges = (work) => findChangesAfterSigning(SIGNATURE, { ...SIGNED_WORK, ...work });

test.each([
  [['labor_edited'], 'hours'],
  [['part_removed'], 'parts'],
  [['timer_stopped', 'part_added'], 'hoursAndParts'],
  [['status_changed', 'charge_added', 'timer_started'], null],
])('later events %j give %s', (kinds, expectedChanges) => {
  const events = kinds.map((kind) => ({ kind, createdAt: '2027-01-11T10:05:00.000Z' }));

  expect(findChanges({ events })).toBe(expectedChanges);
});

test('ignores earlier work that the signer was shown', () => {
  expect(findChanges({ events: [{ kind: 'timer_stopped', createdAt: '2027-01-11T09:59:00.000Z' }] })).toBeNull();
});

test.each([
  ['another labor entry', { laborEntries: [LABOR_ENTRY, { id: 'travel', billableHours: '0.50' }] }, 'hours'],
  ['an edit of billable hours', { laborEntries: [{ ...LABOR_ENTRY, billableHours: '2.00' }] }, 'hours'],
  ['the removal of a part', { partUsages: PART_USAGES.slice(1) }, 'parts'],
])('finds %s that the signer was not shown, without a later event', (title, work, expectedChanges) => {
  expect(findChanges(work)).toBe(expectedChanges);
});

test('ignores a running timer', () => {
  expect(findChanges({ laborEntries: [LABOR_ENTRY, { id: 'timer', billableHours: null }] })).toBeNull();
});

test('ignores the order of the rows', () => {
  expect(findChanges({ partUsages: [...PART_USAGES].reverse() })).toBeNull();
});

test('a signature without digests has no changes without a later event', () => {
  expect(findChangesAfterSigning({ createdAt: SIGNATURE.createdAt }, SIGNED_WORK)).toBeNull();
});

test('the digests equal those that signatures have stored', () => {
  expect(calculateWorkDigests(SIGNED_WORK)).toEqual({
    laborDigest: '61393365-6637-5661-a139-353365393134',
    partsDigest: '64623361-3035-5438-b935-643138646239',
  });
});
