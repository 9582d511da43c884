import { enqueueJobs } from '../../repositories/jobQueue.js';

/**
 * Enqueues `mails` in the transaction of `db`. The worker adds the company's branding and retries while SMTP is down.
 * A mail is `{ companyId, to, language, subject, paragraphs }`, all as plain text, and optionally `replyTo`,
 * `details: [{ label, value }]` and `action: { label, url }`.
 */
export function enqueueMails(db, mails, jobOptions) {
  return enqueueJobs(db, 'sendMail', mails, jobOptions);
}
