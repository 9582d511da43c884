import { getProgressStep, getProgressSummary } from './customerProgress.js';

const NOW = '2027-01-11T09:30:00.000Z';
const NEW_WORK_ORDER = { status: 'new', assigneeIds: [], completedAt: null, createdAt: '2027-01-10T08:00:00.000Z' };
const VISIT = { technicianId: 'marco', startsAt: '2027-01-11T09:00:00.000Z', endsAt: '2027-01-11T11:00:00.000Z' };
const RETURN_VISIT = { ...VISIT, startsAt: '2027-01-12T09:00:00.000Z', endsAt: '2027-01-12T11:00:00.000Z' };
const ENTRY = { technicianId: 'marco', startedAt: '2027-01-11T09:12:00.000Z' };

function buildRows({ visits = [], laborEntries = [], ...fields }) {
  return { workOrder: { ...NEW_WORK_ORDER, ...fields }, visits, laborEntries };
}

test.each([
  ['a new work order', {}, 'received'],
  ['an assigned work order', { status: 'assigned', assigneeIds: ['marco'] }, 'assigned'],
  ['a visit without labor', { status: 'assigned', visits: [VISIT] }, 'visit'],
  ['labor during the visit', { status: 'in_progress', visits: [VISIT], laborEntries: [ENTRY] }, 'started'],
  ['a hold', { status: 'on_hold', laborEntries: [ENTRY] }, 'on_hold'],
  ['a hold with a return visit', { status: 'on_hold', visits: [RETURN_VISIT], laborEntries: [ENTRY] }, 'visit'],
  ['a closed work order', { status: 'closed', completedAt: NOW, visits: [VISIT] }, 'completed'],
  ['a cancelled work order', { status: 'cancelled' }, 'cancelled'],
])('summarizes %s', (title, fields, expectedKind) => {
  expect(getProgressSummary(buildRows(fields), NOW).kind).toBe(expectedKind);
});

test('a hold keeps the step that the work order has reached', () => {
  expect(getProgressStep(buildRows({ status: 'on_hold', laborEntries: [ENTRY] }))).toBe('started');
});
