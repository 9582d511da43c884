import { hash, verify } from '@node-rs/argon2';
import { createRequiredError, DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { findPasswordHash, findUserByEmail, savePasswordHash } from '../../repositories/accounts.js';
import { deleteUserLinkTokens } from '../../repositories/linkTokens.js';
import { deleteUserSessions, endPasswordReset } from '../../repositories/sessions.js';
import { withCompanyLock } from '../../repositories/transactions.js';
import { createSession } from './sessions.js';
import { resetAttempts, throttleAttempt } from './throttle.js';

/** Keyboards encode an accented letter in different ways, so passwords are normalized first. */
export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a stored hash as with one, so that timing does not reveal which accounts exist. */
async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

export async function signInWithPassword(context, { email, password }) {
  await throttleAttempt(context, 'password', email);
  const user = await findUserByEmail(context.pool, email);
  const isCorrect = await verifyPassword(user?.passwordHash, password);
  if (!isCorrect || !user.active) throw new DomainError('invalid_credentials', 'email or password is incorrect');

  await resetAttempts(context, 'password', email);
  return createSession(context.pool, user, { now: context.getNow() });
}

async function assertCurrentPassword(context, actor, currentPassword) {
  if (!currentPassword) throw createRequiredError('currentPassword');
  await throttleAttempt(context, 'password', actor.tokenHash);
  if (await verifyPassword(await findPasswordHash(context.pool, actor), currentPassword)) return;
  throw new DomainError('current_password_incorrect', 'currentPassword is incorrect', { field: 'currentPassword' });
}

/** Whether the session of `actor` came from a link recently enough to set a password without the current one. */
export function canResetPassword({ getNow }, actor) {
  return Boolean(actor.passwordResetUntil) && actor.passwordResetUntil > getNow();
}

/** Needs the current password or a session fresh from a link. Ends the user's other sessions and unused links. */
export async function setPassword(context, actor, { password, currentPassword }) {
  if (actor.apiKeyId) throw new DomainError('forbidden', 'an API key has no password');
  if (!canResetPassword(context, actor)) await assertCurrentPassword(context, actor, currentPassword);

  const passwordHash = await hashPassword(password);
  await withCompanyLock(context.pool, actor.companyId, async (db) => {
    await savePasswordHash(db, actor, passwordHash);
    await deleteUserSessions(db, actor, actor.tokenHash);
    await deleteUserLinkTokens(db, actor);
    await endPasswordReset(db, actor.tokenHash);
  });
}
