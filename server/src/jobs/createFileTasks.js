import { deleteAttachmentFiles } from '../services/files/deleteFiles.js';

export function createFileTasks(context) {
  return {
    deleteAttachmentFiles: (payload) => deleteAttachmentFiles(context, payload),
  };
}
