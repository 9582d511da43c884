import { useMemo } from 'react';
import { buildCustomerSearchIndex, searchCustomers } from '#repositories/customers/customerList.js';
import { sortByText } from '#repositories/search.js';
import { useRowSearchPreparation } from '../lists/useSearchPreparation.js';
import { useRows } from '../useRows.js';

/** Returns the `items` of the customer list and the counts of its views. A `query` finds archived customers too, last. */
export function useCustomerList({ query, isArchiveView }) {
  const hasQuery = query.trim() !== '';
  const customers = useRows('customer');
  const contacts = useRows('contact');
  const branches = useRows('branch');
  useRowSearchPreparation('customer', customers);
  useRowSearchPreparation('contact', contacts);
  useRowSearchPreparation('branch', branches);

  const { active, archived } = useMemo(() => {
    const sortedCustomers = sortByText(customers);
    return {
      active: sortedCustomers.filter((customer) => !customer.archivedAt),
      archived: sortedCustomers.filter((customer) => customer.archivedAt),
    };
  }, [customers]);
  const searchIndex = useMemo(
    () => (hasQuery ? buildCustomerSearchIndex([...active, ...archived], contacts, branches) : null),
    [hasQuery, active, archived, contacts, branches],
  );
  const matches = useMemo(() => searchIndex && searchCustomers(searchIndex, query), [searchIndex, query]);
  const viewItems = isArchiveView ? archived : active;

  return { items: matches ?? viewItems, hasQuery, activeCount: active.length, archivedCount: archived.length };
}
