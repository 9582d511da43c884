import { renderPurchaseOrder } from '../services/documents/purchaseOrder/renderPurchaseOrder.js';
import { renderServiceReport } from '../services/documents/serviceReport/renderServiceReport.js';
import { deleteAttachmentFiles } from '../services/files/deleteFiles.js';
import { sendDocument } from './sendDocument.js';

export function createFileTasks(context) {
  return {
    deleteAttachmentFiles: (payload) => deleteAttachmentFiles(context, payload),
    sendServiceReport: (payload) => sendDocument(context, renderServiceReport, payload),
    sendPurchaseOrder: (payload) => sendDocument(context, renderPurchaseOrder, payload),
  };
}
