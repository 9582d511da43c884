import DataLoader from 'dataloader';
import { buildLatestChangeSelect } from './changeLog.js';

async function findSessionActors(pool, tokenHashes) {
  const { rows } = await pool.query({
    name: 'findSessionActors',
    text: `SELECT token_hash AS "tokenHash", users.id, users.company_id AS "companyId", role,
             customer_id AS "customerId", default_warehouse_id AS "defaultWarehouseId", last_used_at AS "lastUsedAt",
             password_reset_until AS "passwordResetUntil", ${buildLatestChangeSelect('users')}
           FROM sessions JOIN users ON users.company_id = sessions.company_id AND users.id = user_id
           WHERE token_hash = ANY((SELECT $1::text[])::text[]) AND active`,
    values: [tokenHashes],
  });
  const actorsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
  return tokenHashes.map((tokenHash) => actorsByHash.get(tokenHash) ?? null);
}

/**
 * Returns a loader of session actors by token hash. Requests that arrive together share one query, and nothing is
 * cached, so an ended session is refused at once. The subselect keeps PostgreSQL from planning each batch size anew.
 */
export function createSessionLoader(pool) {
  return new DataLoader((tokenHashes) => findSessionActors(pool, tokenHashes), {
    cache: false,
    batchScheduleFn: (runBatch) => setImmediate(runBatch),
  });
}

export async function recordSessionUse(pool, actor, now) {
  await pool.query('UPDATE sessions SET last_used_at = $1 WHERE token_hash = $2', [now, actor.tokenHash]);
}

export async function insertSession(db, user, { tokenHash, now, passwordResetUntil }) {
  await db.query(
    `INSERT INTO sessions (token_hash, company_id, user_id, last_used_at, password_reset_until)
     VALUES ($1, $2, $3, $4, $5)`,
    [tokenHash, user.companyId, user.id, now, passwordResetUntil],
  );
}

export async function endPasswordReset(db, tokenHash) {
  await db.query('UPDATE sessions SET password_reset_until = NULL WHERE token_hash = $1', [tokenHash]);
}

export async function deleteSession(db, tokenHash) {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteUserSessions(db, user, keptTokenHash = '') {
  await db.query('DELETE FROM sessions WHERE company_id = $1 AND user_id = $2 AND token_hash <> $3', [
    user.companyId,
    user.id,
    keptTokenHash,
  ]);
}

export async function findLastSessionUse(db, user) {
  const { rows } = await db.query('SELECT max(last_used_at) FROM sessions WHERE company_id = $1 AND user_id = $2', [
    user.companyId,
    user.id,
  ]);
  return rows[0].max;
}

export async function deleteSessionsUnusedSince(pool, instant) {
  await pool.query('DELETE FROM sessions WHERE last_used_at < $1', [instant]);
}
