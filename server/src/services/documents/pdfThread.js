import { parentPort } from 'node:worker_threads';
import { renderPurchaseOrder } from './purchaseOrder/renderPurchaseOrder.js';
import { renderServiceReport } from './serviceReport/renderServiceReport.js';

// The script of `context.pdfThread`. Laying out a long document takes seconds, during which no request could be served.

const RENDERERS = { serviceReport: renderServiceReport, purchaseOrder: renderPurchaseOrder };

parentPort.on('message', async ({ kind, data }) => parentPort.postMessage(await RENDERERS[kind](data)));
