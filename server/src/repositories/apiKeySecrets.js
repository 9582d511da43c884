export async function insertApiKeySecret(db, { tokenHash, companyId, apiKeyId }) {
  await db.query('INSERT INTO api_key_secrets (token_hash, company_id, api_key_id) VALUES ($1, $2, $3)', [
    tokenHash,
    companyId,
    apiKeyId,
  ]);
}
