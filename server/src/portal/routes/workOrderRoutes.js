import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { canWorkOn } from '@wrenchbook/domain/workOrders/workOrderAccess.js';
import { isReadOnly, OPEN_STATUSES, WORK_ORDER_STATUSES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { getWorkOrderDetail } from '../../services/portal/getWorkOrderDetail.js';
import { listHoursBanks } from '../../services/portal/hoursBanks.js';
import { listLastCompletedWorkOrders, listWorkOrderSummaries } from '../../services/portal/workOrderLists.js';
import { createRow } from '../../services/rows/writeRows.js';
import { redirectWithFlash } from '../cookies.js';
import { createFormHandler, getSubmissionKey } from '../forms.js';
import { renderPage } from '../rendering.js';
import { PAGE_SIZE, searchQuerySchema } from '../searchQuery.js';
import { registerAttachmentRoute } from './fileRoutes.js';

const RECENT_WORK_ORDER_COUNT = 5;
const QUERIES_BY_FILTER = {
  all: {},
  open: { status: OPEN_STATUSES },
  finished: { status: WORK_ORDER_STATUSES.filter((status) => !OPEN_STATUSES.includes(status)) },
};
const FILTERS = Object.keys(QUERIES_BY_FILTER);
const listQuerySchema = searchQuerySchema.shape({ filter: types.defineEnum(FILTERS).default('all').required() });

export function registerWorkOrderRoutes(app, context) {
  async function showHome(request, reply) {
    const { actor } = request;
    if (actor.role !== 'portal') return reply.redirect('/portal/work-orders');
    const banks = await listHoursBanks(context, actor, request.account.today);
    return renderPage(reply, 'home', {
      bank: banks.find((bank) => bank.isCurrent),
      openPage: await listWorkOrderSummaries(context, actor, { status: OPEN_STATUSES, limit: PAGE_SIZE }),
      completedWorkOrders: await listLastCompletedWorkOrders(context, actor, RECENT_WORK_ORDER_COUNT),
    });
  }

  async function showList({ actor, query }, reply) {
    const { filter, ...search } = query;
    const page = await listWorkOrderSummaries(context, actor, {
      ...search,
      ...QUERIES_BY_FILTER[filter],
      limit: PAGE_SIZE,
    });
    return renderPage(reply, 'workOrders', { page, query, filters: FILTERS });
  }

  async function showWorkOrder({ actor, params }, reply) {
    const detail = await getWorkOrderDetail(context, actor, params.id);
    const access = { canAdd: canWorkOn(actor, detail.workOrder), isReadOnly: isReadOnly(detail.workOrder) };
    return renderPage(reply, 'workOrder', { ...detail, ...access });
  }

  async function submitNote(request, reply) {
    const fields = { workOrderId: request.params.id, body: request.body.body, isCustomerVisible: true };
    const options = { idempotencyKey: getSubmissionKey(request, fields) };
    const note = await createRow(context, request.actor, 'note', fields, options);
    return redirectWithFlash(reply, `/portal/work-orders/${note.workOrderId}#notes`, 'noteAdded');
  }

  app.get('/', showHome);
  app.get('/work-orders', { schema: { querystring: listQuerySchema } }, showList);
  app.get('/work-orders/:id', showWorkOrder);
  app.post('/work-orders/:id/notes', createFormHandler(submitNote, showWorkOrder));
  registerAttachmentRoute(app, context, {
    collection: 'work-orders',
    ownerType: 'work_order',
    showPage: showWorkOrder,
  });
}
