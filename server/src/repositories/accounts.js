import { buildStoredSelectList } from './tables.js';

// These queries identify a user before a company is known, so they run on the pool, as the tables' owner.

/** Returns the user row with its `passwordHash`, or null. */
export async function findUserByEmail(pool, email) {
  const { rows } = await pool.query(
    `SELECT ${buildStoredSelectList('user')},
       (SELECT password_hash FROM passwords WHERE company_id = users.company_id AND user_id = users.id) AS "passwordHash"
     FROM users WHERE email = $1`,
    [email],
  );
  return rows[0] ?? null;
}

export async function findPasswordHash(db, user) {
  const { rows } = await db.query('SELECT password_hash FROM passwords WHERE company_id = $1 AND user_id = $2', [
    user.companyId,
    user.id,
  ]);
  return rows[0]?.password_hash ?? null;
}

export async function savePasswordHash(db, user, passwordHash) {
  await db.query(
    `INSERT INTO passwords (company_id, user_id, password_hash) VALUES ($1, $2, $3)
     ON CONFLICT (company_id, user_id) DO UPDATE SET password_hash = excluded.password_hash`,
    [user.companyId, user.id, passwordHash],
  );
}

/** Waits for other sign-ups to end, then returns whether the server has a company. */
export async function lockSignUp(db) {
  const { rows } = await db.query('SELECT lock_sign_up() AS "hasCompany"');
  return rows[0];
}
