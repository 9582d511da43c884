/** Sends a mail of the form that `enqueueMails` describes. Only jobs call this. */
export async function sendMail({ mailer }, { to, subject, paragraphs, action }, attachments = []) {
  const text = [...paragraphs, action && `${action.label}: ${action.url}`].filter(Boolean).join('\n\n');
  await mailer.sendMail({ to, subject, text, attachments });
}
