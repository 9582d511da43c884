import { isDeepStrictEqual } from 'node:util';
import { runGenerated, runPrepared } from './queryBuilder.js';
import { getColumnName, getTableName, listStoredFields, SQL_TYPES } from './tables.js';

const STAMP_FIELDS = [
  { name: 'changeSequence', kind: 'integer' },
  { name: 'changedAt', kind: 'instant' },
  { name: 'searchText', kind: 'text' },
];

/** Returns a FROM item named `input` that reads `fields` from the JSON array in $1. */
function buildInputTable(fields) {
  const columns = fields.map(({ name, kind }) => `"${name}" ${SQL_TYPES[kind]}`);
  return `json_to_recordset($1) AS input(${columns.join(', ')})`;
}

function serializeChanges(changes, fields) {
  const records = changes.map(({ row, stamp: { changeSequence, changedAt, searchText } }) => {
    const record = { changeSequence, changedAt, searchText };
    for (const { name } of fields) record[name] = row[name] ?? undefined;
    return record;
  });
  return JSON.stringify(records);
}

function buildInsert(entity) {
  const fields = [...listStoredFields(entity), ...STAMP_FIELDS];
  const columns = fields.map(({ name }) => `"${getColumnName(name)}"`).join(', ');
  return `INSERT INTO ${getTableName(entity)} (${columns}) SELECT * FROM ${buildInputTable(fields)}`;
}

// Each function writes all of its `changes`, `[{ row, previousRow, stamp }]`, with one statement.

export async function insertRows(db, entity, changes) {
  const input = serializeChanges(changes, listStoredFields(entity));
  await runPrepared(db, `insertRows:${entity}`, () => buildInsert(entity), [input]);
}

export async function updateRows(db, entity, changes) {
  const changedFields = listStoredFields(entity).filter(({ name }) =>
    changes.some(({ row, previousRow }) => !isDeepStrictEqual(row[name], previousRow[name])),
  );
  const rowFields = [{ name: 'id', kind: 'id' }, ...changedFields];
  const assignments = [...changedFields, ...STAMP_FIELDS].map(
    ({ name }) => `"${getColumnName(name)}" = input."${name}"`,
  );
  await runGenerated(
    db,
    `UPDATE ${getTableName(entity)} AS target SET ${assignments.join(', ')}
     FROM ${buildInputTable([...rowFields, ...STAMP_FIELDS])} WHERE target.id = input.id`,
    [serializeChanges(changes, rowFields)],
  );
}

export async function deleteRows(db, entity, changes) {
  await db.query(`DELETE FROM ${getTableName(entity)} WHERE id = ANY($1)`, [changes.map((change) => change.id)]);
}
