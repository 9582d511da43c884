import { getBillingReport, openBillingCsv } from '../services/billing/readBilling.js';
import { billingSchema, recordBilling } from '../services/billing/recordBilling.js';
import { openCollectionCsv } from '../services/exports/openCollectionCsv.js';
import { getPartInventory } from '../services/reports/getPartInventory.js';
import { openReportCsv, openReportDetailsCsv } from '../services/reports/openReportCsv.js';
import { getReport, listReportDetails } from '../services/reports/readReports.js';
import { reportQuerySchema } from '../services/reports/readReportScope.js';
import { GROUPED_REPORTS } from '../services/reports/reportDefinitions.js';
import { COLLECTIONS } from './collections.js';

const REPORT_OPTIONS = { schema: { querystring: reportQuerySchema } };

function sendCsv(reply, { headers, body }) {
  // Ends the query as soon as the client has gone, also when compression stands between the two.
  reply.raw.once('close', () => body.destroy());
  return reply.headers(headers).send(body);
}

function registerGroupedReportRoutes(app, context, report) {
  const path = `/api/v1/reports/${report.name}`;

  app.get(path, REPORT_OPTIONS, async ({ actor, query }, reply) => {
    if (query.format === 'csv') return sendCsv(reply, await openReportCsv(context, actor, report, query));
    return getReport(context, actor, report, query);
  });

  app.get(`${path}/details`, REPORT_OPTIONS, async ({ actor, query }, reply) => {
    if (query.format === 'csv') return sendCsv(reply, await openReportDetailsCsv(context, actor, report, query));
    return listReportDetails(context, actor, report, query);
  });
}

export function registerReportRoutes(app, context) {
  for (const report of GROUPED_REPORTS) registerGroupedReportRoutes(app, context, report);

  app.get('/api/v1/reports/billing', REPORT_OPTIONS, async ({ actor, query }, reply) => {
    if (query.format === 'csv') return sendCsv(reply, await openBillingCsv(context, actor, query));
    return getBillingReport(context, actor, query);
  });

  app.post('/api/v1/billing', { schema: { body: billingSchema } }, async ({ actor, body }, reply) =>
    reply.code(201).send(await recordBilling(context, actor, body)),
  );

  for (const [collection, entity] of COLLECTIONS) {
    app.get(`/api/v1/exports/${collection}`, async ({ actor }, reply) =>
      sendCsv(reply, await openCollectionCsv(context, actor, collection, entity)),
    );
  }

  app.get('/api/v1/parts/:id/inventory', ({ actor, params }) => getPartInventory(context, actor, params.id));
}
