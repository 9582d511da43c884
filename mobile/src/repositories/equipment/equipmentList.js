import { ENDING_SOON_DAYS } from '@wrenchbook/domain/equipment/coverage.js';
import { addCalendarDays } from '@wrenchbook/domain/values/dates.js';
import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { normalizeSearchText } from '@wrenchbook/domain/values/text.js';
import { filterByQuery, getSearchText } from '../search.js';

/** The end date field of each kind of coverage. */
export const COVERAGE_END_FIELDS = { warranty: 'warrantyEnd', contract: 'contractEnd' };

/** Returns the equipment whose warranty or contract ends soon, the first to end first. */
function listEndingSoon(equipmentRows, today) {
  // Comparing date strings spares a list of thousands the parsing that `getCoverageState` does.
  const lastDate = addCalendarDays(today, ENDING_SOON_DAYS);
  const findEndDate = ({ warrantyEnd, contractEnd }) =>
    [warrantyEnd, contractEnd].filter((endDate) => endDate && endDate >= today && endDate <= lastDate).sort()[0];
  return equipmentRows
    .filter(findEndDate)
    .sort((first, second) => compareStrings(findEndDate(first), findEndDate(second)));
}

/** `view` is active, endingSoon or archived; `all` lists the archived rows after the others. */
export function filterEquipment(equipmentRows, { view, ownership }, today) {
  const rows = ownership ? equipmentRows.filter((row) => row.ownership === ownership) : equipmentRows;
  const activeRows = rows.filter((row) => !row.archivedAt);
  const archivedRows = rows.filter((row) => row.archivedAt);
  if (view === 'all') return [...activeRows, ...archivedRows];
  if (view === 'endingSoon') return listEndingSoon(activeRows, today);
  return view === 'archived' ? archivedRows : activeRows;
}

/** Returns `[{ equipment, searchText }]`. Equipment is also found by the names of its customer and its branch. */
export function buildEquipmentSearchIndex(equipmentRows, customers, branches) {
  const namesById = new Map([...customers, ...branches].map(({ id, name }) => [id, normalizeSearchText(name)]));
  return equipmentRows.map((equipment) => {
    const { customerId, branchId } = equipment;
    const texts = [getSearchText('equipment', equipment), namesById.get(customerId), namesById.get(branchId)];
    return { equipment, searchText: texts.join(' ') };
  });
}

export function searchEquipment(searchIndex, query) {
  return filterByQuery(searchIndex, query).map(({ equipment }) => equipment);
}
