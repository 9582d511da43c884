import { useCallback, useMemo } from 'react';
import { buildCustomerSearchIndex, searchCustomers } from '#repositories/customers/customerList.js';
import { sortByText } from '#repositories/sortByText.js';
import { useSearchIndex } from '../lists/useSearchIndex.js';
import { useRows } from '../useRows.js';

/** Returns the `items` of the customer list and the counts of its views. A `query` finds archived customers too, last. */
export function useCustomerList({ query, isArchiveView }) {
  const hasQuery = query.trim() !== '';
  const customers = useRows('customer');
  const contacts = useRows('contact');
  const branches = useRows('branch');

  const { active, archived } = useMemo(() => {
    const sortedCustomers = sortByText(customers);
    return {
      active: sortedCustomers.filter((customer) => !customer.archivedAt),
      archived: sortedCustomers.filter((customer) => customer.archivedAt),
    };
  }, [customers]);
  const getSearchIndex = useSearchIndex(
    useCallback(
      () => buildCustomerSearchIndex([...active, ...archived], contacts, branches),
      [active, archived, contacts, branches],
    ),
  );
  const matches = useMemo(
    () => (hasQuery ? searchCustomers(getSearchIndex(), query) : null),
    [hasQuery, getSearchIndex, query],
  );
  const viewItems = isArchiveView ? archived : active;

  return { items: matches ?? viewItems, hasQuery, activeCount: active.length, archivedCount: archived.length };
}
