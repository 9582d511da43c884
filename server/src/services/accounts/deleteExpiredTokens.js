import { deleteExpiredAttempts } from '../../repositories/authAttempts.js';
import { deleteExpiredLinkTokens } from '../../repositories/linkTokens.js';
import { deleteSessionsUnusedSince } from '../../repositories/sessions.js';
import { SESSION_IDLE_LIMIT_MS } from './findActor.js';

/** Deletes the expired sessions, link tokens and attempt counters of all companies. */
export async function deleteExpiredTokens({ pool, getNow }) {
  const now = getNow();
  await deleteExpiredAttempts(pool, now);
  await deleteExpiredLinkTokens(pool, now);
  await deleteSessionsUnusedSince(pool, new Date(Date.parse(now) - SESSION_IDLE_LIMIT_MS));
}
