import { createRequiredError } from '@wrenchbook/domain/errors/DomainError.js';
import { openServiceReport } from '../../services/documents/openDocuments.js';
import { openDownload } from '../../services/files/openDownload.js';
import { redirectWithFlash } from '../cookies.js';
import { createFormHandler } from '../forms.js';
import { assertFileSizes, registerUploadRoute, storeFormFiles } from '../uploads.js';

/** Registers the form that adds files to a row of `collection`. `showPage` renders that row's page. */
export function registerAttachmentRoute(app, context, { collection, ownerType, showPage }) {
  async function submitFiles(request, reply) {
    const { files, isCustomerVisible } = request.body;
    if (files.length === 0) throw createRequiredError('file');
    assertFileSizes(files);
    const ownerId = request.params.id;
    await storeFormFiles(context, request, { ownerType, ownerId, isCustomerVisible });
    return redirectWithFlash(reply, `/portal/${collection}/${encodeURIComponent(ownerId)}#files`, 'filesAdded');
  }

  registerUploadRoute(app, context, `/${collection}/:id/files`, createFormHandler(submitFiles, showPage));
}

export function registerDownloadRoutes(app, context) {
  app.get('/attachments/:id', { compress: false }, async ({ actor, params, query }, reply) => {
    const { headers, body } = await openDownload(context, actor, params.id, { size: query.size });
    return reply.headers(headers).send(body);
  });

  app.get('/work-orders/:id/report.pdf', { compress: false }, async ({ actor, params }, reply) => {
    const { headers, body } = await openServiceReport(context, actor, params.id);
    return reply.headers(headers).send(body);
  });
}
