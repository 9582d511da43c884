import { buildPurchaseOrder, buildServiceReport } from '../services/documents/buildDocuments.js';
import { deleteAttachmentFiles } from '../services/files/deleteFiles.js';
import { sendDocument } from './sendDocument.js';

export function createFileTasks(context) {
  return {
    deleteAttachmentFiles: (payload) => deleteAttachmentFiles(context, payload),
    sendServiceReport: (payload) => sendDocument(context, buildServiceReport, payload),
    sendPurchaseOrder: (payload) => sendDocument(context, buildPurchaseOrder, payload),
  };
}
