import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { addMinutes } from 'date-fns/addMinutes';
import { countAttempt, deleteAttempts } from '../../repositories/authAttempts.js';
import { hashToken } from './tokens.js';

const LIMITS = {
  password: { maxCount: 10, windowMinutes: 15 },
  magicLink: { maxCount: 5, windowMinutes: 15 },
  documentMail: { maxCount: 200, windowMinutes: 60 },
};

function getKeyHash(kind, accountKey) {
  return hashToken(`${kind}:${accountKey}`);
}

/** Counts an attempt of `kind` for an account, and throws `rate_limited` once there were too many. */
export async function throttleAttempt({ pool, getNow }, kind, accountKey) {
  const { maxCount, windowMinutes } = LIMITS[kind];
  const now = getNow();
  const attemptCount = await countAttempt(pool, getKeyHash(kind, accountKey), now, addMinutes(now, windowMinutes));
  if (attemptCount <= maxCount) return;
  throw new DomainError('rate_limited', `more than ${maxCount} ${kind} attempts in ${windowMinutes} minutes`);
}

export async function resetAttempts({ pool }, kind, accountKey) {
  await deleteAttempts(pool, getKeyHash(kind, accountKey));
}
