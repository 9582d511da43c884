export async function insertLinkToken(db, user, { tokenHash, purpose, expiresAt }) {
  await db.query(
    'INSERT INTO link_tokens (token_hash, company_id, user_id, purpose, expires_at) VALUES ($1, $2, $3, $4, $5)',
    [tokenHash, user.companyId, user.id, purpose, expiresAt],
  );
}

/** Stores `newTokenHash` with the user, purpose and expiry of `tokenHash`. Returns false when that token is gone. */
export async function copyLinkToken(db, tokenHash, newTokenHash) {
  const { rowCount } = await db.query(
    `INSERT INTO link_tokens (token_hash, company_id, user_id, purpose, expires_at)
     SELECT $2, company_id, user_id, purpose, expires_at FROM link_tokens WHERE token_hash = $1`,
    [tokenHash, newTokenHash],
  );
  return rowCount > 0;
}

/** Returns `{ companyId, userId, purpose }` for an unexpired token, or null. */
export async function findLinkToken(db, tokenHash, now) {
  const { rows } = await db.query(
    `SELECT company_id AS "companyId", user_id AS "userId", purpose FROM link_tokens
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
  return rows[0] ?? null;
}

/** Returns false when the token was already gone. */
export async function deleteLinkToken(db, tokenHash) {
  const { rowCount } = await db.query('DELETE FROM link_tokens WHERE token_hash = $1', [tokenHash]);
  return rowCount > 0;
}

export async function deleteUserLinkTokens(db, user, purposes = ['magic_link', 'invitation']) {
  await db.query('DELETE FROM link_tokens WHERE company_id = $1 AND user_id = $2 AND purpose = ANY($3)', [
    user.companyId,
    user.id,
    purposes,
  ]);
}

export async function deleteExpiredLinkTokens(pool, now) {
  await pool.query('DELETE FROM link_tokens WHERE expires_at <= $1', [now]);
}
