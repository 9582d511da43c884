import { createForbiddenError, DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { enqueueJobs } from '../../repositories/jobQueue.js';
import { copyLinkToken, deleteUserLinkTokens, findLinkToken } from '../../repositories/linkTokens.js';
import { withCompanyLock } from '../../repositories/transactions.js';
import { getRow } from '../rows/readRows.js';
import { createLinkUrl } from './links.js';
import { createToken, deriveToken, hashToken } from './tokens.js';

// The response and the queued mail carry the same token, which neither the database nor a backup may reveal.
// It is therefore derived from a salt in the job and a secret in a temporary file, which backups leave out.

/** Revokes earlier invitations of the user, emails a new one and returns its `{ url }`. */
export async function createInvitation(context, actor, userId) {
  if (actor.role !== 'admin') throw createForbiddenError(actor, 'invite a user');
  const user = await getRow(context, actor, 'user', userId);
  if (!user.active) throw new DomainError('user_inactive', `user ${userId} is deactivated`);
  if (user.firstSignedInAt) throw new DomainError('already_signed_in', `user ${userId} has signed in before`);

  const secret = createToken();
  const salt = createToken();
  const token = deriveToken(secret, salt);
  const { name: secretFileName } = await context.fileStore.writeTemporaryFile([secret]);
  const { companyId, name, email, language } = user;
  const job = { companyId, recipient: { name, email, language }, tokenHash: hashToken(token), salt, secretFileName };

  return withCompanyLock(context.pool, companyId, async (db) => {
    await deleteUserLinkTokens(db, user, ['invitation']);
    await enqueueJobs(db, 'sendInvitation', [job]);
    return { url: await createLinkUrl(context, db, user, 'invitation', token) };
  });
}

/**
 * Returns the token of a `sendInvitation` job, or null when the invitation has been revoked or used. Without its
 * secret, as after a restore, returns a second token that expires and is revoked with the first.
 */
export async function recoverInvitationToken(
  { pool, fileStore, getNow },
  { companyId, tokenHash, salt, secretFileName },
) {
  if (!(await findLinkToken(pool, tokenHash, getNow()))) return null;
  const secret = await fileStore.readTemporaryText(secretFileName);
  if (secret) return deriveToken(secret, salt);

  const token = createToken();
  const isCopied = await withCompanyLock(pool, companyId, (db) => copyLinkToken(db, tokenHash, hashToken(token)));
  return isCopied ? token : null;
}
