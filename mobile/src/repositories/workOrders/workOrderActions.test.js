import { listAvailableActions, selectNextAction } from './workOrderActions.js';

const USER_ID = 'user-1';

function buildWorkOrder(status, fields) {
  return { status, type: 'repair', assigneeIds: [USER_ID], ...fields };
}

test.each([
  ['dispatcher', 'new', 'assign'],
  ['technician', 'assigned', 'startTimer'],
  ['subcontractor', 'on_hold', 'resume'],
  ['admin', 'completed', 'close'],
  ['dispatcher', 'completed', undefined],
  ['admin', 'closed', undefined],
])('the next action of role %s on status %s is %s', (role, status, expectedAction) => {
  expect(selectNextAction({ id: USER_ID, role }, buildWorkOrder(status), [])).toBe(expectedAction);
});

test('an assignee who last worked on an earlier day is offered the timer', () => {
  const ownEntries = [{ endedAt: '2025-01-13T10:00:00.000Z' }];

  expect(selectNextAction({ id: USER_ID, role: 'technician' }, buildWorkOrder('in_progress'), ownEntries)).toBe(
    'startTimer',
  );
});

test('an assignee whose timer is running is offered completion', () => {
  const ownEntries = [{ endedAt: null }];

  expect(selectNextAction({ id: USER_ID, role: 'technician' }, buildWorkOrder('in_progress'), ownEntries)).toBe(
    'complete',
  );
});

test('an unassigned technician can only join', () => {
  const workOrder = buildWorkOrder('assigned', { assigneeIds: ['user-2'] });

  expect(listAvailableActions({ id: USER_ID, role: 'technician' }, workOrder)).toEqual(['join']);
});

test('a subcontractor can neither edit nor cancel', () => {
  const actions = listAvailableActions({ id: USER_ID, role: 'subcontractor' }, buildWorkOrder('in_progress'));

  expect(actions).toEqual(['startTimer', 'sign', 'complete', 'hold']);
});
