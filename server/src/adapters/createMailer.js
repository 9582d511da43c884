import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    // `Auto-Submitted` (RFC 3834) suppresses out-of-office replies.
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );

  return {
    sendMail: (message) => transport.sendMail(message),
    close: () => transport.close(),
  };
}
