import { getTableName } from './tables.js';

/** Returns `[{ id, name, sequence }]` for the rows of `entity` that changed after `afterSequence`. */
export async function listChangedNames(db, entity, afterSequence) {
  const { rows } = await db.query(
    `SELECT id, name, change_sequence AS sequence FROM ${getTableName(entity)}
     WHERE change_sequence > $1 ORDER BY change_sequence`,
    [afterSequence],
  );
  return rows;
}

export async function upsertImportRun(db, id, { processedCount, rowCount, result }, now) {
  await db.query(
    `INSERT INTO import_runs (company_id, id, processed_count, row_count, result, updated_at)
     VALUES (actor_company_id(), $1, $2, $3, $4, $5)
     ON CONFLICT (company_id, id) DO UPDATE SET processed_count = $2, row_count = $3, result = $4, updated_at = $5`,
    [id, processedCount, rowCount, result ? JSON.stringify(result) : null, now],
  );
}

export async function deleteExpiredImportRuns(db, now) {
  await db.query("DELETE FROM import_runs WHERE updated_at < $1::timestamptz - interval '1 day'", [now]);
}

export async function findImportRun(db, id) {
  const { rows } = await db.query(
    'SELECT processed_count AS "processedCount", row_count AS "rowCount", result FROM import_runs WHERE id = $1',
    [id],
  );
  return rows[0] ?? null;
}

/**
 * Analyzes the tables that are over four times as large as at their last analysis. Until autovacuum does so, the
 * plans for a nearly empty table would scan all of the company's rows in every batch of an import.
 */
export async function analyzeGrownTables(pool) {
  const { rows } = await pool.query(`
    SELECT oid::regclass::text AS name FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      AND pg_relation_size(oid) / current_setting('block_size')::integer > 4 * greatest(relpages, 1)`);
  if (rows.length > 0) await pool.query(`ANALYZE (SKIP_LOCKED) ${rows.map((row) => row.name).join(', ')}`);
}
