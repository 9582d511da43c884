import { createForbiddenError, DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { addMinutes } from 'date-fns/addMinutes';
import { enqueueJobs } from '../../repositories/jobQueue.js';
import {
  deleteLinkToken,
  deleteUserLinkTokens,
  findLinkToken,
  insertLinkToken,
} from '../../repositories/linkTokens.js';
import { withCompanyLock } from '../../repositories/transactions.js';
import { buildInvitationMail } from '../mail/accountMails.js';
import { enqueueMails } from '../mail/enqueueMails.js';
import { getRow } from '../rows/readRows.js';
import { createSystemActor, runWriteTransaction } from '../writes/runWriteTransaction.js';
import { createSession } from './sessions.js';
import { resetAttempts, throttleAttempt } from './throttle.js';
import { createToken, hashToken } from './tokens.js';

const LIFETIME_MINUTES = { magic_link: 15, invitation: 7 * 24 * 60 };
const PASSWORD_RESET_MINUTES = 30;

/** Stores a single-use token for `user` and returns the URL of the page that offers to redeem it. */
export async function createLinkUrl({ config, getNow }, db, user, purpose) {
  const token = createToken();
  const expiresAt = addMinutes(getNow(), LIFETIME_MINUTES[purpose]);
  await insertLinkToken(db, user, { tokenHash: hashToken(token), purpose, expiresAt });
  return `${config.publicUrl}/portal/link?token=${token}`;
}

/** The job looks the address up, so the response is the same for known and unknown addresses. */
export async function requestMagicLink(context, email) {
  await throttleAttempt(context, 'magicLink', email);
  await enqueueJobs(context.pool, 'sendMagicLink', [{ email }]);
}

/** Revokes earlier invitations of the user, emails a new one and returns its `{ url }`. */
export async function createInvitation(context, actor, userId) {
  if (actor.role !== 'admin') throw createForbiddenError(actor, 'invite a user');
  const user = await getRow(context, actor, 'user', userId);
  if (!user.active) throw new DomainError('user_inactive', `user ${userId} is deactivated`);
  if (user.firstSignedInAt) throw new DomainError('already_signed_in', `user ${userId} has signed in before`);
  const company = await getRow(context, actor, 'company', actor.companyId);

  return withCompanyLock(context.pool, actor.companyId, async (db) => {
    await deleteUserLinkTokens(db, user, ['invitation']);
    const url = await createLinkUrl(context, db, user, 'invitation');
    await enqueueMails(db, [buildInvitationMail(company, user, url)]);
    return { url };
  });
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
