import { findUserByEmail } from '../repositories/accounts.js';
import { createLinkUrl } from '../services/accounts/links.js';
import { buildMagicLinkMail } from '../services/mail/accountMails.js';
import { sendMail } from '../services/mail/sendMail.js';
import { getRow } from '../services/rows/readRows.js';

/** Creates the token when the mail is sent, so the queue never stores it and a delay does not use up its lifetime. */
export async function sendMagicLink(context, { email }) {
  const user = await findUserByEmail(context.pool, email);
  if (!user?.active) return;
  const company = await getRow(context, user, 'company', user.companyId);
  const url = await createLinkUrl(context, context.pool, user, 'magic_link');
  await sendMail(context, buildMagicLinkMail(company, user, url));
}
