import createKnex from 'knex';

/** Builds SQL only. Queries run on the `pg` connection of a transaction, through `runQuery`. */
export const knex = createKnex({ client: 'pg' });

export async function runQuery(db, builder) {
  const { sql, bindings } = builder.toSQL().toNative();
  const { rows } = await db.query(sql, bindings);
  return rows;
}
