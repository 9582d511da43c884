/** Returns a Map from each recorded id in `ids` to its error, which is null for an applied mutation. */
export async function findRecordedErrors(db, ids) {
  const { rows } = await db.query('SELECT id, error FROM mutation_results WHERE id = ANY($1)', [ids]);
  return new Map(rows.map((row) => [row.id, row.error]));
}

/** `results` is `[{ id, error }]`. */
export async function insertMutationResults(db, results) {
  if (results.length === 0) return;
  await db.query(
    'INSERT INTO mutation_results (company_id, id, error) SELECT actor_company_id(), * FROM unnest($1::uuid[], $2::json[])',
    [results.map(({ id }) => id), results.map(({ error }) => error && JSON.stringify(error))],
  );
}
