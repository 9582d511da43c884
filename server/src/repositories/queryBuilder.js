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

// Clients decide which combinations of columns occur, and each prepared statement takes memory on every connection.
const MAX_GENERATED_STATEMENTS = 200;
const generatedNames = new Map();

/** Like `runPrepared`, for a statement whose `text` varies. Past a limit, new texts run without being prepared. */
export async function runGenerated(db, text, values) {
  if (!generatedNames.has(text) && generatedNames.size < MAX_GENERATED_STATEMENTS) {
    generatedNames.set(text, `generated:${generatedNames.size}`);
  }
  const { rows } = await db.query({ name: generatedNames.get(text), text, values });
  return rows;
}
