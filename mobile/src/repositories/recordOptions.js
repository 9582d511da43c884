import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { getSearchText } from './search.js';
import { sortByText } from './sortByText.js';

const TITLE_GETTERS = { equipment: getEquipmentTitle, workOrder: getWorkOrderTitle };

const getCustomerName = (row, database) => database.getRow('customer', row.customerId)?.name;

const SUBTITLE_GETTERS = {
  customer: (row) => row.address,
  branch: (row) => row.address,
  contact: (row) => row.phone ?? row.email,
  equipment: (row, database) => joinDetails(row.serial, row.name && row.model, getCustomerName(row, database)),
  workOrder: (row, database) => joinDetails(row.number, getCustomerName(row, database)),
  part: (row) => row.sku,
  supplier: (row) => row.email,
};

/** Returns the text that names a row to users, or null when it has none. */
export function getRecordTitle(entity, row) {
  return TITLE_GETTERS[entity]?.(row) ?? row.name ?? row.title ?? row.label ?? row.number ?? null;
}

function getOptionSearchText(database, entity, row) {
  const supplierParts = entity === 'part' ? database.listRows('supplierPart', { partId: row.id }) : [];
  const supplierTexts = supplierParts.map((supplierPart) => getSearchText('supplierPart', supplierPart));
  return [getSearchText(entity, row), ...supplierTexts].join(' ');
}

/** Returns picker options for the unarchived rows of `entity` that match `filter` and `isSelectable`. */
export function listRecordOptions(database, entity, filter, isSelectable = () => true) {
  const options = database
    .listRows(entity, filter)
    .filter((row) => !row.archivedAt && isSelectable(row))
    .map((row) => ({
      value: row.id,
      title: getRecordTitle(entity, row),
      subtitle: SUBTITLE_GETTERS[entity]?.(row, database),
      searchText: getOptionSearchText(database, entity, row),
    }));
  return sortByText(options, (option) => option.title);
}
