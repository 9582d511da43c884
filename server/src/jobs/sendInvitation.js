import { recoverInvitationToken } from '../services/accounts/invitations.js';
import { buildLinkUrl } from '../services/accounts/links.js';
import { buildInvitationMail } from '../services/mail/accountMails.js';
import { sendMail } from '../services/mail/sendMail.js';
import { getRow } from '../services/rows/readRows.js';
import { createSystemActor } from '../services/writes/runWriteTransaction.js';

/** Mails the link that `createInvitation` returned, then deletes the secret of its token. */
export async function sendInvitation(context, job) {
  const { companyId, recipient, secretFileName } = job;
  const token = await recoverInvitationToken(context, job);
  if (token) {
    const company = await getRow(context, createSystemActor(companyId), 'company', companyId);
    await sendMail(context, buildInvitationMail(company, recipient, buildLinkUrl(context, token)));
  }
  await context.fileStore.deleteTemporaryFile({ name: secretFileName });
}
