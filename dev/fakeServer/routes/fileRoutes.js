import { MAX_ATTACHMENT_BYTES } from '@wrenchbook/domain/attachments/attachment.js';
import { createRequiredError } from '@wrenchbook/domain/errors/DomainError.js';
import { assertFileSize } from '@wrenchbook/server/services/files/validateUpload.js';
import { readRow } from '../rowPolicies.js';
import { storeUpload } from '../writes.js';

async function readUploadForm(request) {
  const form = { fields: {}, file: null };
  const parts = request.parts({ throwFileSizeLimit: false, limits: { fileSize: MAX_ATTACHMENT_BYTES + 1 } });
  for await (const part of parts) {
    if (part.type === 'field') form.fields[part.fieldname] = part.value;
    else form.file = { fileName: part.filename, mime: part.mimetype, bytes: await part.toBuffer() };
  }
  return form;
}

export function registerFileRoutes(app) {
  app.post('/attachments', async (request, reply) => {
    const { fields, file } = await readUploadForm(request);
    if (!file) throw createRequiredError('file');
    assertFileSize(file.bytes.length);
    const fileName = fields.fileName || file.fileName;
    return reply.code(201).send(await storeUpload(request.company, request.actor, { ...fields, fileName }, file));
  });

  // A request for a thumbnail gets the original.
  app.get('/attachments/:id', ({ company, actor, params }, reply) => {
    const { id, mime } = readRow(company.getLatestSnapshot(), actor, 'attachment', params.id);
    return reply.type(mime).send(company.filesByAttachmentId.get(id));
  });
}
