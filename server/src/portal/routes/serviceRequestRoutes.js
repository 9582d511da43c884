import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { PRIORITIES, WORK_ORDER_TYPES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { listRequestOptions } from '../../services/portal/equipment.js';
import { createRow } from '../../services/rows/writeRows.js';
import { redirectWithFlash } from '../cookies.js';
import { createFormHandler, getSubmissionKey } from '../forms.js';
import { renderPage } from '../rendering.js';
import { assertFileSizes, registerUploadRoute, storeFormFiles } from '../uploads.js';

/** A customer's "New request" form. */
export function registerServiceRequestRoutes(app, context) {
  async function showForm(request, reply) {
    const options = await listRequestOptions(context, request.actor);
    const equipment = options.equipment.find(({ id }) => id === request.query.equipmentId);
    const onlyBranch = options.branches.length === 1 ? options.branches[0] : null;
    const { type, priority } = getEntityDefinition('workOrder').defaults;

    return renderPage(reply, 'serviceRequest', {
      ...options,
      types: WORK_ORDER_TYPES,
      priorities: PRIORITIES,
      defaults: { type, priority, equipmentId: equipment?.id, branchId: equipment?.branchId ?? onlyBranch?.id },
    });
  }

  async function submitForm(request, reply) {
    const { type, priority, branchId, equipmentId, description, customerReference, files } = request.body;
    const fields = { type, priority, branchId, equipmentId, description, customerReference };
    assertFileSizes(files);
    const options = { idempotencyKey: getSubmissionKey(request, fields) };
    const workOrder = await createRow(context, request.actor, 'workOrder', fields, options);

    const workOrderPath = `/portal/work-orders/${workOrder.id}`;
    try {
      await storeFormFiles(context, request, { ownerType: 'work_order', ownerId: workOrder.id });
    } catch (error) {
      // The work order exists, so showing the form again would invite a duplicate.
      request.log.warn({ err: error }, 'a file of a service request was not stored');
      return redirectWithFlash(reply, workOrderPath, 'requestSentWithoutFiles');
    }
    return redirectWithFlash(reply, workOrderPath, 'requestSent');
  }

  app.get('/new-request', showForm);
  registerUploadRoute(app, context, '/new-request', createFormHandler(submitForm, showForm));
}
