import { MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';
import { findApiKeyActor, recordApiKeyUse } from '../../repositories/apiKeySecrets.js';
import { recordSessionUse } from '../../repositories/sessions.js';
import { API_KEY_PREFIX, hashToken } from './tokens.js';

export const SESSION_IDLE_LIMIT_MS = 90 * MS_PER_DAY;
const LAST_USE_PRECISION_MS = 60_000;

function getIdleMs({ lastUsedAt }, now) {
  return lastUsedAt ? Date.parse(now) - Date.parse(lastUsedAt) : Infinity;
}

/** Returns the actor of a session token or API key, or null when the token is unknown, expired or revoked. */
export async function findTokenActor({ pool, sessionLoader, getNow }, token) {
  const tokenHash = hashToken(token);
  const isApiKey = token.startsWith(API_KEY_PREFIX);
  const storedActor = await (isApiKey ? findApiKeyActor(pool, tokenHash) : sessionLoader.load(tokenHash));
  if (!storedActor || (!isApiKey && getIdleMs(storedActor, getNow()) > SESSION_IDLE_LIMIT_MS)) return null;
  return { ...storedActor, tokenHash };
}

/** Like `findTokenActor`, for a request. It also records the token's use, which the office sees as the last sync. */
export async function findActor(context, token) {
  const actor = await findTokenActor(context, token);
  const now = context.getNow();
  if (!actor || getIdleMs(actor, now) <= LAST_USE_PRECISION_MS) return actor;
  await (actor.apiKeyId ? recordApiKeyUse(context.pool, actor, now) : recordSessionUse(context.pool, actor, now));
  return actor;
}
