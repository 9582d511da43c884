import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { addMinutes } from 'date-fns/addMinutes';
import { countAttempt, deleteAttempts } from '../../repositories/authAttempts.js';
import { hashToken } from './tokens.js';

const WINDOW_MINUTES = 15;
const MAX_ATTEMPTS = { password: 10, magicLink: 5 };

/** Counts an attempt of `kind` for an account, and throws `rate_limited` once there were too many. */
export async function throttleAttempt({ pool, getNow }, kind, accountKey) {
  const now = getNow();
  const attemptCount = await countAttempt(
    pool,
    hashToken(`${kind}:${accountKey}`),
    now,
    addMinutes(now, WINDOW_MINUTES),
  );
  if (attemptCount <= MAX_ATTEMPTS[kind]) return;
  throw new DomainError('rate_limited', `more than ${MAX_ATTEMPTS[kind]} attempts in ${WINDOW_MINUTES} minutes`);
}

export async function resetAttempts({ pool }, kind, accountKey) {
  await deleteAttempts(pool, hashToken(`${kind}:${accountKey}`));
}
