import { buildReportParams, DEFAULT_REPORT_FILTER, getPeriodDates } from './reportFilters.js';

test.each([
  ['thisWeek', '2027-01-03', { from: '2026-12-28', to: '2027-01-03' }],
  ['lastWeek', '2027-01-11', { from: '2027-01-04', to: '2027-01-10' }],
  ['thisMonth', '2027-01-11', { from: '2027-01-01', to: '2027-01-31' }],
  ['lastMonth', '2027-03-31', { from: '2027-02-01', to: '2027-02-28' }],
])('%s on %s is %j', (period, today, expectedDates) => {
  expect(getPeriodDates({ period }, today)).toEqual(expectedDates);
});

test('the open-orders report gets neither the period nor the warehouse', () => {
  const filter = { ...DEFAULT_REPORT_FILTER, type: 'repair', warehouseId: 'truck' };

  expect(buildReportParams('open-orders', filter, '2027-01-11')).toEqual({
    technicianId: null,
    customerId: null,
    type: 'repair',
  });
});
