import { sendMail } from '../services/mail/sendMail.js';
import { createSystemActor } from '../services/writes/runWriteTransaction.js';

/** Builds the document of `rowId` and mails it. The sender was authorized when it was enqueued. */
export async function sendDocument(context, buildDocument, { companyId, rowId, to, replyTo }) {
  const { fileName, bytes, mail } = await buildDocument(context, createSystemActor(companyId), rowId);
  const attachment = { filename: fileName, content: bytes, contentType: 'application/pdf' };
  await sendMail(context, { ...mail, companyId, to, replyTo }, [attachment]);
}
