import { Readable } from 'node:stream';
import { knex } from './queryBuilder.js';
import { selectUserNames } from './reports/reportSql.js';
import { getColumnName, getTableName } from './tables.js';

const ROWS_PER_FETCH = 200;

async function pushNextRows(db, stream) {
  const { rows } = await db.query(`FETCH ${ROWS_PER_FETCH} FROM streamed_rows`);
  for (const row of rows) stream.push(row);
  if (rows.length < ROWS_PER_FETCH) stream.push(null);
}

/** Returns the rows of `builder` as a stream that reads ahead from a database cursor. A transaction can open one. */
export async function streamQuery(db, builder) {
  const { sql, bindings } = builder.toSQL().toNative();
  await db.query(`DECLARE streamed_rows NO SCROLL CURSOR FOR ${sql}`, bindings);
  const stream = new Readable({
    objectMode: true,
    highWaterMark: 2 * ROWS_PER_FETCH,
    read: () => pushNextRows(db, stream).catch((error) => stream.destroy(error)),
  });
  return stream;
}

/** Each column is `{ name, field }`; with `references` and `nameField` it reads the row that `field` refers to. */
export function selectExportRows(entity, columns) {
  const builder = knex({ exported: getTableName(entity) }).orderBy(['exported.created_at', 'exported.id']);
  for (const { name, field, references, nameField, isList } of columns) {
    const column = `exported.${getColumnName(field)}`;
    if (!references) {
      builder.select({ [name]: column });
    } else if (isList) {
      builder.select({ [name]: selectUserNames(column) });
    } else {
      builder.leftJoin({ [name]: getTableName(references) }, `${name}.id`, column);
      builder.select({ [name]: `${name}.${getColumnName(nameField)}` });
    }
  }
  return builder;
}
