import { createFilterPredicate, EMPTY_FILTER } from './workOrderFilters.js';

const WORK_ORDER = { status: 'assigned', assigneeIds: ['marco'], customerId: 'harbor', dueDate: '2027-01-11' };

test.each([
  [{ statuses: ['new', 'assigned'] }, true],
  [{ statuses: ['closed'] }, false],
  [{ technicianId: 'marco' }, true],
  [{ technicianId: 'priya' }, false],
  [{ customerId: 'linden' }, false],
  [{ from: '2027-01-11', to: '2027-01-11' }, true],
  [{ from: '2027-01-12' }, false],
  [{ to: '2027-01-10' }, false],
])('the filter %j gives %s', (conditions, isExpected) => {
  expect(createFilterPredicate({ ...EMPTY_FILTER, ...conditions })(WORK_ORDER)).toBe(isExpected);
});

test('a period leaves out work orders without a due date', () => {
  const isListed = createFilterPredicate({ ...EMPTY_FILTER, to: '2027-01-31' });

  expect(isListed({ ...WORK_ORDER, dueDate: null })).toBe(false);
});
