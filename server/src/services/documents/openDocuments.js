import contentDisposition from 'content-disposition';
import { buildPurchaseOrder, buildServiceReport } from './buildDocuments.js';

function buildResponse({ fileName, bytes }) {
  const headers = {
    'content-type': 'application/pdf',
    'content-disposition': contentDisposition(fileName, { type: 'inline' }),
  };
  return { headers, body: bytes };
}

/** Returns the `{ headers, body }` of the report of a work order that `actor` may read. */
export async function openServiceReport(context, actor, workOrderId) {
  return buildResponse(await buildServiceReport(context, actor, workOrderId));
}

/** Returns the `{ headers, body }` of a purchase order, with costs only if `actor` may read them. */
export async function openPurchaseOrder(context, actor, purchaseOrderId) {
  return buildResponse(await buildPurchaseOrder(context, actor, purchaseOrderId));
}
