export const CHANGE_CHANNEL = 'wrenchbook_changes';

/** Returns the `{ sequence, token }` of the company's latest write transaction, or null before the first. */
export async function findLatestChange(db) {
  const { rows } = await db.query({
    name: 'findLatestChange',
    text: 'SELECT change_sequence AS sequence, token FROM change_log ORDER BY change_sequence DESC LIMIT 1',
  });
  return rows[0] ?? null;
}

/** Adds the latest change of `table`'s company to a token lookup, so that a pull without changes needs no other query. */
export const buildLatestChangeSelect = (table) => `
  (SELECT json_build_object('sequence', change_sequence, 'token', token) FROM change_log
   WHERE company_id = ${table}.company_id ORDER BY change_sequence DESC LIMIT 1) AS "latestChange"`;

export async function isKnownChange(db, { sequence, token }) {
  const { rowCount } = await db.query({
    name: 'isKnownChange',
    text: 'SELECT FROM change_log WHERE change_sequence = $1 AND token = $2',
    values: [sequence, token],
  });
  return rowCount > 0;
}

/** Records the transaction's last sequence value. Listeners are notified when it commits. */
export async function insertChange(db, sequence) {
  await db.query({
    name: 'insertChange',
    text: `INSERT INTO change_log (company_id, change_sequence) VALUES (actor_company_id(), $1)
           RETURNING pg_notify('${CHANGE_CHANNEL}', company_id::text)`,
    values: [sequence],
  });
}

/** `removals` is `[{ sequence, entity, id }]`. */
export async function insertRemovals(db, removals) {
  if (removals.length === 0) return;
  await db.query(
    `INSERT INTO row_removals (company_id, change_sequence, entity, row_id)
     SELECT actor_company_id(), * FROM json_to_recordset($1) AS input(sequence bigint, entity text, id uuid)`,
    [JSON.stringify(removals)],
  );
}

export async function listRemovals(db, afterSequence, lastSequence) {
  const { rows } = await db.query(
    'SELECT DISTINCT entity, row_id AS id FROM row_removals WHERE change_sequence > $1 AND change_sequence <= $2',
    [afterSequence, lastSequence],
  );
  return rows;
}
