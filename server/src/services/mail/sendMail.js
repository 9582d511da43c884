import { getRow } from '../rows/readRows.js';
import { createSystemActor } from '../writes/runWriteTransaction.js';
import { loadLogo } from './loadLogo.js';
import { renderMail } from './renderMail.js';

/** Sends a mail of the form that `enqueueMails` describes. Only jobs call this, so that a failure is retried. */
export async function sendMail(context, mail, attachments = []) {
  const company = await getRow(context, createSystemActor(mail.companyId), 'company', mail.companyId);
  const logo = await loadLogo(context, company);
  const inlineImages = logo ? [{ cid: logo.cid, filename: 'logo.png', content: logo.content }] : [];

  await context.mailer.sendMail({
    to: mail.to,
    replyTo: mail.replyTo,
    subject: mail.subject,
    ...renderMail(mail, company, logo),
    attachments: [...attachments, ...inlineImages],
  });
}
