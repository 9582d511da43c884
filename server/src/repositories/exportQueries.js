import { knex } from './queryBuilder.js';
import { selectUserNames } from './reports/reportSql.js';
import { getColumnName, getTableName } from './tables.js';

const ROWS_PER_FETCH = 200;

/** Yields the rows of `builder`, reading from a database cursor on demand. A transaction can do this once. */
export async function* streamQuery(db, builder) {
  const { sql, bindings } = builder.toSQL().toNative();
  await db.query(`DECLARE streamed_rows NO SCROLL CURSOR FOR ${sql}`, bindings);
  let rows;
  do {
    ({ rows } = await db.query(`FETCH ${ROWS_PER_FETCH} FROM streamed_rows`));
    yield* rows;
  } while (rows.length === ROWS_PER_FETCH);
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
