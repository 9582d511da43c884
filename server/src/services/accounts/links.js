import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { addMinutes } from 'date-fns/addMinutes';
import { enqueueJobs } from '../../repositories/jobQueue.js';
import {
  deleteLinkToken,
  deleteUserLinkTokens,
  findLinkToken,
  insertLinkToken,
} from '../../repositories/linkTokens.js';
import { createSystemActor, runWriteTransaction } from '../writes/runWriteTransaction.js';
import { createSession } from './sessions.js';
import { resetAttempts, throttleAttempt } from './throttle.js';
import { createToken, hashToken } from './tokens.js';

export const INVITATION_LIFETIME_DAYS = 7;
const LIFETIME_MINUTES = { magic_link: 15, invitation: INVITATION_LIFETIME_DAYS * 24 * 60 };
const PASSWORD_RESET_MINUTES = 30;

/** Returns the URL of the page that offers to redeem `token`. */
export function buildLinkUrl({ config }, token) {
  return `${config.publicUrl}/portal/link?token=${token}`;
}

/** Stores the hash of a single-use `token` for `user` and returns the token's URL. */
export async function createLinkUrl(context, db, user, purpose, token = createToken()) {
  const expiresAt = addMinutes(context.getNow(), LIFETIME_MINUTES[purpose]);
  await insertLinkToken(db, user, { tokenHash: hashToken(token), purpose, expiresAt });
  return buildLinkUrl(context, token);
}

/** The job looks the address up, so the response is the same for known and unknown addresses. */
export async function requestMagicLink(context, email) {
  await throttleAttempt(context, 'magicLink', email);
  await enqueueJobs(context.pool, 'sendMagicLink', [{ email }]);
}

/** Redeems a magic link or invitation token and returns `{ token, user }`. */
export async function signInWithLink(context, token) {
  const invalidLinkError = new DomainError('link_invalid', 'token is unknown, expired or already used');
  const tokenHash = hashToken(token);
  const link = await findLinkToken(context.pool, tokenHash, context.getNow());
  if (!link) throw invalidLinkError;

  const session = await runWriteTransaction(
    context,
    createSystemActor(link.companyId),
    async ({ db, unitOfWork, now }) => {
      const user = await unitOfWork.getRow('user', link.userId);
      if (!(await deleteLinkToken(db, tokenHash)) || !user.active) throw invalidLinkError;
      await deleteUserLinkTokens(db, user, ['invitation']);
      const signedInUser = unitOfWork.updateRow('user', user, { firstSignedInAt: user.firstSignedInAt ?? now });
      return createSession(db, signedInUser, { now, passwordResetUntil: addMinutes(now, PASSWORD_RESET_MINUTES) });
    },
  );
  await resetAttempts(context, 'password', session.user.email);
  return session;
}
