import { buildCustomerSearchIndex, searchCustomers } from './customerList.js';

const searchIndex = buildCustomerSearchIndex(
  [
    { id: 'cafe', name: 'Café Hélène', address: '47 Mill Street', phone: '(503) 555-0128' },
    { id: 'harbor', name: 'Harbor Market', address: '210 Pier Street' },
  ],
  [{ customerId: 'harbor', name: 'Dana Whitlock', phone: '503.555.0143' }],
  [{ customerId: 'harbor', name: 'Eastside', address: '3405 Orchard Blvd' }],
);

test.each([
  ['helene', ['cafe']],
  ['whitlock', ['harbor']],
  ['street', ['cafe', 'harbor']],
  ['orchard 3405', ['harbor']],
  ['5550128', ['cafe']],
  ['503-555-0128', ['cafe']],
  ['+1 (503) 555 0143', ['harbor']],
  ['+', []],
  ['dana mill', []],
])('the query %j finds %j', (query, expectedIds) => {
  expect(searchCustomers(searchIndex, query).map(({ id }) => id)).toEqual(expectedIds);
});
