import QueryStream from 'pg-query-stream';
import { knex } from './queryBuilder.js';
import { selectUserNames } from './reports/reportSql.js';
import { getColumnName, getTableName } from './tables.js';

const ROWS_PER_FETCH = 200;

/** Returns the rows of `builder` as a stream that reads from a database cursor on demand. */
export function streamQuery(db, builder) {
  const { sql, bindings } = builder.toSQL().toNative();
  return db.query(new QueryStream(sql, bindings, { batchSize: ROWS_PER_FETCH }));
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
