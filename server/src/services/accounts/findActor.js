import { MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';
import { findApiKeyActor, recordTokenUse } from '../../repositories/sessions.js';
import { API_KEY_PREFIX, hashToken } from './tokens.js';

export const SESSION_IDLE_LIMIT_MS = 90 * MS_PER_DAY;
const LAST_USE_PRECISION_MS = 60_000;

/** Returns the actor of a session token or API key, or null when the token is unknown, expired or revoked. */
export async function findActor({ pool, sessionLoader, getNow }, token) {
  const tokenHash = hashToken(token);
  const isApiKey = token.startsWith(API_KEY_PREFIX);
  const storedActor = await (isApiKey ? findApiKeyActor(pool, tokenHash) : sessionLoader.load(tokenHash));
  if (!storedActor) return null;

  const now = getNow();
  const idleMs = storedActor.lastUsedAt ? Date.parse(now) - Date.parse(storedActor.lastUsedAt) : Infinity;
  if (!isApiKey && idleMs > SESSION_IDLE_LIMIT_MS) return null;

  const actor = { ...storedActor, tokenHash };
  if (idleMs > LAST_USE_PRECISION_MS) await recordTokenUse(pool, actor, now);
  return actor;
}
