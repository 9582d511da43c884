/** Counts one attempt and returns the count in the current window. A new window ends at `expiresAt`. */
export async function countAttempt(pool, keyHash, now, expiresAt) {
  const { rows } = await pool.query(
    `INSERT INTO auth_attempts AS attempts (key_hash, attempt_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       attempt_count = CASE WHEN attempts.expires_at > $2 THEN attempts.attempt_count + 1 ELSE 1 END,
       expires_at = CASE WHEN attempts.expires_at > $2 THEN attempts.expires_at ELSE $3 END
     RETURNING attempt_count`,
    [keyHash, now, expiresAt],
  );
  return rows[0].attempt_count;
}

export async function deleteAttempts(pool, keyHash) {
  await pool.query('DELETE FROM auth_attempts WHERE key_hash = $1', [keyHash]);
}

export async function deleteExpiredAttempts(pool, now) {
  await pool.query('DELETE FROM auth_attempts WHERE expires_at <= $1', [now]);
}
