import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { useMemo } from 'react';
import { buildEquipmentSearchIndex, filterEquipment } from '#repositories/equipment/equipmentList.js';
import { filterByQuery, sortByText } from '#repositories/search.js';
import { useRowSearchPreparation } from '../lists/useSearchPreparation.js';
import { useToday } from '../useNow.js';
import { useRows } from '../useRows.js';

/** Returns the `items` of an equipment list. In the active view, a `query` finds archived equipment too, last. */
export function useEquipmentList({ query = '', view = 'active', customerId, ownership }) {
  const today = useToday();
  const equipmentRows = useRows('equipment', customerId ? { customerId } : {});
  const customers = useRows('customer');
  const branches = useRows('branch');
  useRowSearchPreparation('equipment', equipmentRows);
  const hasQuery = query.trim() !== '';
  const searchedView = hasQuery && view === 'active' ? 'all' : view;

  const sortedRows = useMemo(() => sortByText(equipmentRows, getEquipmentTitle), [equipmentRows]);
  const filteredRows = useMemo(
    () => filterEquipment(sortedRows, { view: searchedView, ownership }, today),
    [sortedRows, searchedView, ownership, today],
  );
  const searchIndex = useMemo(
    () => (hasQuery ? buildEquipmentSearchIndex(filteredRows, customers, branches) : null),
    [hasQuery, filteredRows, customers, branches],
  );
  const items = useMemo(
    () => (searchIndex ? filterByQuery(searchIndex, query).map(({ equipment }) => equipment) : filteredRows),
    [searchIndex, filteredRows, query],
  );

  return { items, hasQuery };
}
