import { countUnsentReportChanges } from './unsentReportChanges.js';

function countChanges(syncState) {
  const emptyState = { pendingMutations: [], rejectedMutations: [], uploads: [] };
  return countUnsentReportChanges({ getRow: () => null }, { ...emptyState, ...syncState }, 'cooler');
}

const buildLaborMutation = (workOrderId) => ({ entity: 'laborEntry', rowId: 'entry', fields: { workOrderId } });

test('counts the pending mutations of that work order only', () => {
  expect(countChanges({ pendingMutations: [buildLaborMutation('cooler'), buildLaborMutation('heater')] })).toBe(1);
});

test('counts a rejected mutation', () => {
  expect(countChanges({ rejectedMutations: [{ mutation: buildLaborMutation('cooler') }] })).toBe(1);
});

test('counts a pending delete', () => {
  expect(countChanges({ pendingMutations: [{ entity: 'partUsage', action: 'delete', rowId: 'usage' }] })).toBe(1);
});

test('does not count a photo that is hidden from the customer', () => {
  expect(countChanges({ uploads: [{ status: 'waiting', fields: { ownerId: 'cooler', kind: 'photo' } }] })).toBe(0);
});
