import { enqueueJobs } from '../../repositories/jobQueue.js';

/**
 * Enqueues `mails` in the transaction of `db`. The worker adds the company's branding and retries while SMTP is down.
 * A mail is `{ companyId, to, language, subject, paragraphs, details: [{ label, value }], action: { label, url } }`,
 * all as plain text. `details` and `action` are optional.
 */
export function enqueueMails(db, mails) {
  return enqueueJobs(db, 'sendMail', mails);
}
