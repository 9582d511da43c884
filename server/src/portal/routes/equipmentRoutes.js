import { canAttachTo } from '@wrenchbook/domain/attachments/attachment.js';
import { getEquipmentDetail, listEquipmentSummaries } from '../../services/portal/equipment.js';
import { listWorkOrderSummaries } from '../../services/portal/workOrderLists.js';
import { renderPage } from '../rendering.js';
import { PAGE_SIZE, searchQuerySchema } from '../searchQuery.js';
import { registerAttachmentRoute } from './fileRoutes.js';

export function registerEquipmentRoutes(app, context) {
  async function showList(request, reply) {
    const { actor, query } = request;
    const page = await listEquipmentSummaries(context, actor, { ...query, limit: PAGE_SIZE });
    return renderPage(reply, 'equipmentList', { page, query });
  }

  async function showEquipment(request, reply) {
    const { actor } = request;
    const detail = await getEquipmentDetail(context, actor, request.params.id);
    const query = { cursor: request.query.cursor };
    const historyQuery = { ...query, equipmentId: detail.equipment.id, limit: PAGE_SIZE };

    return renderPage(reply, 'equipment', {
      ...detail,
      page: await listWorkOrderSummaries(context, actor, historyQuery),
      query,
      canAdd: canAttachTo(actor.role, 'equipment'),
    });
  }

  app.get('/equipment', { schema: { querystring: searchQuerySchema } }, showList);
  app.get('/equipment/:id', showEquipment);
  registerAttachmentRoute(app, context, { collection: 'equipment', ownerType: 'equipment', showPage: showEquipment });
}
