import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { useCallback, useMemo } from 'react';
import { buildEquipmentSearchIndex, filterEquipment, searchEquipment } from '#repositories/equipment/equipmentList.js';
import { sortByText } from '#repositories/sortByText.js';
import { useSearchIndex } from '../lists/useSearchIndex.js';
import { useToday } from '../useNow.js';
import { useRows } from '../useRows.js';

/** Returns the `items` of an equipment list. In the active view, a `query` finds archived equipment too, last. */
export function useEquipmentList({ query = '', view = 'active', customerId, ownership }) {
  const today = useToday();
  const equipmentRows = useRows('equipment', customerId ? { customerId } : {});
  const customers = useRows('customer');
  const branches = useRows('branch');
  const hasQuery = query.trim() !== '';
  const searchedView = hasQuery && view === 'active' ? 'all' : view;

  const sortedRows = useMemo(() => sortByText(equipmentRows, getEquipmentTitle), [equipmentRows]);
  const getSearchIndex = useSearchIndex(
    useCallback(() => buildEquipmentSearchIndex(sortedRows, customers, branches), [sortedRows, customers, branches]),
  );
  const items = useMemo(() => {
    const matches = hasQuery ? searchEquipment(getSearchIndex(), query) : sortedRows;
    return filterEquipment(matches, { view: searchedView, ownership }, today);
  }, [hasQuery, getSearchIndex, query, sortedRows, searchedView, ownership, today]);

  return { items, hasQuery };
}
