import { buildReassignment, selectOpenWork } from './openWork.js';

const NOW = '2027-01-11T12:00:00.000Z';
const openWorkOrder = { id: 'open', status: 'assigned', assigneeIds: ['marco'] };
const futureVisit = { id: 'future', workOrderId: 'open', technicianId: 'marco', endsAt: '2027-01-12T10:00:00.000Z' };

test('a completed work order and its visits are not open work', () => {
  const rows = { workOrders: [{ ...openWorkOrder, status: 'completed' }], visits: [futureVisit] };

  expect(selectOpenWork('marco', rows, NOW)).toEqual({ workOrders: [], visits: [] });
});

test('a visit that has ended is not open work', () => {
  const pastVisit = { ...futureVisit, id: 'past', endsAt: '2027-01-11T10:00:00.000Z' };

  const { visits } = selectOpenWork('marco', { workOrders: [openWorkOrder], visits: [pastVisit, futureVisit] }, NOW);

  expect(visits).toMatchObject([{ id: 'future' }]);
});

test('a reassignment keeps the other assignees, each once', () => {
  const workOrder = { ...openWorkOrder, assigneeIds: ['marco', 'priya', 'sam'] };

  const [mutation] = buildReassignment({ workOrders: [workOrder], visits: [] }, 'marco', 'priya');

  expect(mutation.fields).toEqual({ assigneeIds: ['priya', 'sam'] });
});
