import { buildLatestChangeSelect } from './changeLog.js';

export async function insertApiKeySecret(db, { tokenHash, companyId, apiKeyId }) {
  await db.query('INSERT INTO api_key_secrets (token_hash, company_id, api_key_id) VALUES ($1, $2, $3)', [
    tokenHash,
    companyId,
    apiKeyId,
  ]);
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

export async function recordApiKeyUse(pool, { companyId, apiKeyId }, now) {
  await pool.query('UPDATE api_keys SET last_used_at = $1 WHERE company_id = $2 AND id = $3', [
    now,
    companyId,
    apiKeyId,
  ]);
}
