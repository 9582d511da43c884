import { createHmac, hash, randomBytes } from 'node:crypto';

export const API_KEY_PREFIX = 'wbk_';

/** Returns 256 random bits as hexadecimal text. */
export function createToken() {
  return randomBytes(32).toString('hex');
}

/** Returns a token that neither `secret` nor `salt`, both from `createToken`, reveals without the other. */
export function deriveToken(secret, salt) {
  return createHmac('sha256', secret).update(salt).digest('hex');
}

/** Tokens are random, so an unsalted hash is enough to keep a database dump from revealing them. */
export function hashToken(token) {
  return hash('sha256', token);
}
