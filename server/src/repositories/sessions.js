import DataLoader from 'dataloader';

const buildLatestChangeSelect = (table) => `
  (SELECT json_build_object('sequence', change_sequence, 'token', token) FROM change_log
   WHERE company_id = ${table}.company_id ORDER BY change_sequence DESC LIMIT 1) AS "latestChange"`;

// Both lookups include the company's latest change, so that a pull without changes needs no second query.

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

export async function findApiKeyActor(pool, tokenHash) {
  const { rows } = await pool.query({
    name: 'findApiKeyActor',
    text: `SELECT NULL AS id, api_keys.id AS "apiKeyId", api_keys.company_id AS "companyId", 'dispatcher' AS role,
             is_read_only AS "isReadOnly", last_used_at AS "lastUsedAt", ${buildLatestChangeSelect('api_keys')}
           FROM api_key_secrets AS secrets
           JOIN api_keys ON api_keys.company_id = secrets.company_id AND api_keys.id = api_key_id
           WHERE token_hash = $1 AND revoked_at IS NULL`,
    values: [tokenHash],
  });
  return rows[0] ?? null;
}

export async function recordTokenUse(pool, actor, now) {
  if (!actor.apiKeyId) {
    await pool.query('UPDATE sessions SET last_used_at = $1 WHERE token_hash = $2', [now, actor.tokenHash]);
    return;
  }
  await pool.query('UPDATE api_keys SET last_used_at = $1 WHERE company_id = $2 AND id = $3', [
    now,
    actor.companyId,
    actor.apiKeyId,
  ]);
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
