import { loadImages, loadLetterheadLogo } from './loadImages.js';
import { readChangesAfterSigning, readPurchaseOrderRows, readServiceReportRows } from './readDocumentRows.js';

const SIGNATURE_OPTIONS = { format: 'png', maxSize: 800 };

/** Many photos get fewer pixels each, so that the report stays small enough for email. */
function getPhotoOptions(photoCount) {
  return { format: 'jpeg', maxSize: photoCount <= 24 ? 1024 : 512 };
}

/** Returns `{ fileName, bytes, mail }`, where `mail` is the message that accompanies the PDF. */
async function buildDocument(context, kind, rows) {
  const data = { ...rows, logo: await loadLetterheadLogo(context, rows.company) };
  const result = await context.pdfThread.runTask({ kind, data });
  // A Buffer arrives from a thread as a Uint8Array.
  return { ...result, bytes: Buffer.from(result.bytes) };
}

export async function buildServiceReport(context, actor, workOrderId) {
  const { view, ...rows } = await readServiceReportRows(context, actor, workOrderId);
  const photos = await loadImages(context, actor.companyId, view.photos, getPhotoOptions(view.photos.length));
  const signatures = await loadImages(context, actor.companyId, view.signatures, SIGNATURE_OPTIONS);
  const lastSignature = signatures.at(-1);
  const changesAfterSigning = lastSignature && (await readChangesAfterSigning(context, rows.workOrder, lastSignature));
  const reportView = { ...view, photos, signatures, changesAfterSigning };
  return buildDocument(context, 'serviceReport', { ...rows, view: reportView });
}

export async function buildPurchaseOrder(context, actor, purchaseOrderId) {
  return buildDocument(context, 'purchaseOrder', await readPurchaseOrderRows(context, actor, purchaseOrderId));
}
