import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { openPurchaseOrder, openServiceReport } from '../services/documents/openDocuments.js';
import { requestPurchaseOrderMail, requestServiceReportMail } from '../services/documents/requestDocumentMail.js';

const mailOptions = { schema: { body: types.defineObject({ to: types.email }) } };

export function registerDocumentRoutes(app, context) {
  app.get('/api/v1/work-orders/:id/report.pdf', async ({ actor, params }, reply) => {
    const { headers, body } = await openServiceReport(context, actor, params.id);
    return reply.headers(headers).send(body);
  });

  app.post('/api/v1/work-orders/:id/report-email', mailOptions, async ({ actor, params, body }, reply) =>
    reply.code(202).send(await requestServiceReportMail(context, actor, params.id, body.to)),
  );

  app.get('/api/v1/purchase-orders/:id/order.pdf', async ({ actor, params }, reply) => {
    const { headers, body } = await openPurchaseOrder(context, actor, params.id);
    return reply.headers(headers).send(body);
  });

  app.post('/api/v1/purchase-orders/:id/order-email', mailOptions, async ({ actor, params, body }, reply) =>
    reply.code(202).send(await requestPurchaseOrderMail(context, actor, params.id, body.to)),
  );
}
