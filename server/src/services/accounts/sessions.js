import { serializeRow } from '@wrenchbook/domain/mutations/serializeRow.js';
import { deleteSession, findLastSessionUse, insertSession } from '../../repositories/sessions.js';
import { assertOffice } from '../assertOffice.js';
import { getRow } from '../rows/readRows.js';
import { createToken, hashToken } from './tokens.js';

/** Returns `{ token, user }`. Users see their own email address whatever their role. */
export async function createSession(db, user, { now, passwordResetUntil = null }) {
  const token = createToken();
  await insertSession(db, user, { tokenHash: hashToken(token), now, passwordResetUntil });
  return { token, user: { ...serializeRow('user', user, user.role), email: user.email } };
}

export async function signOut({ pool }, actor) {
  await deleteSession(pool, actor.tokenHash);
}

/** Tells the office when any device of a user last reached the server. */
export async function getUserActivity(context, actor, userId) {
  assertOffice(actor, "read a user's activity");
  const user = await getRow(context, actor, 'user', userId);
  return { lastSyncedAt: await findLastSessionUse(context.pool, user) };
}
