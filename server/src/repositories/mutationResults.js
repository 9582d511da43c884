/** Returns a Map from each recorded id in `ids` to its error, which is null for an applied mutation. */
export async function findRecordedErrors(db, ids) {
  const { rows } = await db.query({
    name: 'findRecordedErrors',
    text: 'SELECT id, error FROM mutation_results WHERE id = ANY($1)',
    values: [ids],
  });
  return new Map(rows.map((row) => [row.id, row.error]));
}

/** `results` is `[{ id, error }]`. */
export async function insertMutationResults(db, results) {
  if (results.length === 0) return;
  await db.query({
    name: 'insertMutationResults',
    text: `INSERT INTO mutation_results (company_id, id, error)
           SELECT (SELECT actor_company_id()), * FROM unnest($1::uuid[], $2::json[])`,
    values: [results.map(({ id }) => id), results.map(({ error }) => error && JSON.stringify(error))],
  });
}
