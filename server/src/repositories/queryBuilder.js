import createKnex from 'knex';

/** Builds SQL only. Queries run on the `pg` connection of a transaction, through `runQuery`. */
export const knex = createKnex({ client: 'pg' });

export async function runQuery(db, builder) {
  const { sql, bindings } = builder.toSQL().toNative();
  const { rows } = await db.query(sql, bindings);
  return rows;
}

const preparedTexts = new Map();

/**
 * Runs the statement that `buildText()` returns, which must be the same for the same `name` (at most 63 characters).
 * Each connection prepares it once, since planning under row policies takes longer than most queries.
 */
export async function runPrepared(db, name, buildText, values) {
  if (!preparedTexts.has(name)) preparedTexts.set(name, buildText());
  const { rows } = await db.query({ name, text: preparedTexts.get(name), values });
  return rows;
}
