import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { withUploadForm } from '../http/withUploadForm.js';
import { openDownload } from '../services/files/openDownload.js';
import { storeUpload } from '../services/files/storeUpload.js';
import { assertFileSize } from '../services/files/validateUpload.js';

const MAX_FORM_OVERHEAD_BYTES = 1024 * 1024;

const downloadQuerySchema = types.defineObject({ size: types.defineEnum(['original', 'thumbnail']) });

export function registerFileRoutes(app, context) {
  app.post('/attachments', async (request, reply) => {
    // Refuses a clearly oversize file before any of it is written.
    assertFileSize(Number(request.headers['content-length'] ?? 0) - MAX_FORM_OVERHEAD_BYTES);
    const attachment = await withUploadForm(context, request, { maxFileCount: 1 }, ({ fields, files }) =>
      storeUpload(context, request.actor, fields, files[0]),
    );
    return reply.code(201).send(attachment);
  });

  const downloadOptions = { schema: { querystring: downloadQuerySchema }, compress: false };
  app.get('/attachments/:id', downloadOptions, async (request, reply) => {
    const { headers, body } = await openDownload(context, request.actor, request.params.id, request.query);
    return reply.headers(headers).send(body);
  });
}
