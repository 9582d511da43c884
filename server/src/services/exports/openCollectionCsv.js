import { normalizeHeader } from '@wrenchbook/domain/imports/normalizeHeader.js';
import { listVisibleFields } from '@wrenchbook/domain/mutations/serializeRow.js';
import { getCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { selectExportRows, streamQuery } from '../../repositories/exportQueries.js';
import { assertOffice } from '../assertOffice.js';
import { readOfficeSettings } from '../reports/readOfficeSettings.js';
import { assertReadAccess } from '../rows/readRows.js';
import { formatInstantCell, formatTextCell } from './csvCells.js';
import { listCustomFieldDefinitions } from './listCustomFieldDefinitions.js';
import { openCsvDownload } from './openCsvDownload.js';

const OMITTED_FIELDS = ['companyId', 'version', 'serialKey', 'skuKey', 'customFields'];
const TRAILING_FIELDS = ['createdAt', 'updatedAt'];

/** Per referenced entity, the readable columns beside its id: `{ column suffix: field }`. */
const NAME_FIELDS = {
  branch: { Name: 'name' },
  checklistTemplate: { Name: 'name' },
  contact: { Name: 'name' },
  customer: { Name: 'name' },
  equipment: { Serial: 'serial' },
  part: { Sku: 'sku', Name: 'name' },
  purchaseOrder: { Number: 'number' },
  supplier: { Name: 'name' },
  user: { Name: 'name' },
  warehouse: { Name: 'name' },
  workOrder: { Number: 'number' },
};

const CREATOR_NAME_COLUMN = {
  name: 'createdByName',
  kind: 'text',
  field: 'createdBy',
  references: 'user',
  nameField: 'name',
};

/** `customerId` gives `customerName`, `assigneeIds` gives `assigneeNames`, and `doneBy` gives `doneByName`. */
function listNameColumns({ name, kind, references }) {
  if (name === 'createdBy') return [CREATOR_NAME_COLUMN];
  return Object.entries(NAME_FIELDS[references] ?? {}).map(([suffix, nameField]) => ({
    name: name.replace(/Id(?=s?$)|$/, suffix),
    kind: 'text',
    field: name,
    references,
    nameField,
    isList: kind === 'idList',
  }));
}

function listQueryColumns(entity, role) {
  const fields = listVisibleFields(entity, role).filter(({ name }) => !OMITTED_FIELDS.includes(name));
  const isOwnField = (column) => fields.some(({ name }) => name === column.name);
  return fields.flatMap((field) => [
    { name: field.name, kind: field.kind, field: field.name },
    ...listNameColumns(field).filter((column) => !isOwnField(column)),
  ]);
}

function formatCell(value, kind, timeZone) {
  if (value === null || value === undefined) return null;
  if (kind === 'text') return formatTextCell(String(value));
  if (kind === 'instant') return formatInstantCell(value, timeZone);
  if (kind === 'json') return JSON.stringify(value);
  return Array.isArray(value) ? formatTextCell(value.join(', ')) : String(value);
}

/** A custom field's header is its label, or `customFields.<key>` when another column has that name. */
function listCustomColumns(definitions, queryColumns) {
  const headers = [...queryColumns.map(({ name }) => name), ...definitions.map(({ label }) => label)].map(
    normalizeHeader,
  );
  const isUnique = (label) => headers.filter((header) => header === normalizeHeader(label)).length === 1;
  return definitions.map(({ key, label, type }) => ({
    header: isUnique(label) ? formatTextCell(label) : `customFields.${key}`,
    getCell: ({ customFields }) => formatCustomCell(customFields[key], type),
  }));
}

/** A stored value can be older than its definition, so it may not have the definition's type. */
function formatCustomCell(value, type) {
  return formatCell(value, type === 'number' && Number.isFinite(Number(value)) ? 'decimal' : 'text');
}

/** Opens all rows of `entity` as CSV: readable columns first, then custom fields, then ids and timestamps. */
export async function openCollectionCsv(context, actor, collection, entity) {
  assertOffice(actor, `export ${collection}`);
  assertReadAccess(actor, entity);
  const { timeZone } = await readOfficeSettings(context, actor);
  const definitions = await listCustomFieldDefinitions(context, actor, entity);

  const queryColumns = listQueryColumns(entity, actor.role);
  const isTrailing = ({ name, kind }) => kind === 'id' || kind === 'idList' || TRAILING_FIELDS.includes(name);
  const toCsvColumn = ({ name, kind }) => ({ header: name, getCell: (row) => formatCell(row[name], kind, timeZone) });
  const query = selectExportRows(entity, [...queryColumns, { name: 'customFields', field: 'customFields' }]);

  return openCsvDownload(context, actor, {
    fileName: `${collection}-${getCalendarDate(context.getNow(), timeZone)}.csv`,
    columns: [
      ...queryColumns.filter((column) => !isTrailing(column)).map(toCsvColumn),
      ...listCustomColumns(definitions, queryColumns),
      ...queryColumns.filter(isTrailing).map(toCsvColumn),
    ],
    readRows: (db) => streamQuery(db, query),
  });
}
