import { hash, randomBytes } from 'node:crypto';

export const API_KEY_PREFIX = 'wbk_';

/** Returns 256 random bits as hexadecimal text. */
export function createToken() {
  return randomBytes(32).toString('hex');
}

/** Tokens are random, so an unsalted hash is enough to keep a database dump from revealing them. */
export function hashToken(token) {
  return hash('sha256', token);
}
