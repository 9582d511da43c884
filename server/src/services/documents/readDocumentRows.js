import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';
import { buildCustomerView } from '@wrenchbook/domain/workOrders/customerView.js';
import { listRowsByIds } from '../../repositories/syncQueries.js';
import { withReadTransaction } from '../../repositories/transactions.js';
import { readRow } from '../rows/readRows.js';

/** Returns the row, or null when `id` is null or `actor` may not read the row. */
export async function findRow(db, actor, entity, id) {
  const [row] = await listRowsByIds(db, actor.role, entity, 'id', id ? [id] : []);
  return row ?? null;
}

async function readLetterheadRows(db, actor) {
  const [logoAttachment] = await listRowsByIds(db, actor.role, 'attachment', 'ownerId', [actor.companyId]);
  return { company: await readRow(db, actor, 'company', actor.companyId), logoAttachment };
}

async function readCustomerView(db, actor, workOrderId) {
  const listChildren = (entity) => listRowsByIds(db, actor.role, entity, 'workOrderId', [workOrderId]);
  const laborEntries = await listChildren('laborEntry');
  const notes = await listChildren('note');
  const userIds = [...laborEntries.map((entry) => entry.technicianId), ...notes.map((note) => note.authorId)];
  return buildCustomerView({
    laborEntries,
    notes,
    partUsages: await listChildren('partUsage'),
    tasks: await listChildren('workOrderTask'),
    questionnaireResponses: await listChildren('questionnaireResponse'),
    attachments: await listChildren('attachment'),
    users: await listRowsByIds(db, actor.role, 'user', 'id', userIds.filter(Boolean)),
  });
}

export function readServiceReportRows({ pool }, actor, workOrderId) {
  return withReadTransaction(pool, actor, async (db) => {
    const workOrder = await readRow(db, actor, 'workOrder', workOrderId);
    return {
      ...(await readLetterheadRows(db, actor)),
      workOrder,
      customer: await findRow(db, actor, 'customer', workOrder.customerId),
      branch: await findRow(db, actor, 'branch', workOrder.branchId),
      contact: await findRow(db, actor, 'contact', workOrder.contactId),
      equipment: await findRow(db, actor, 'equipment', workOrder.equipmentId),
      view: await readCustomerView(db, actor, workOrder.id),
    };
  });
}

/** Returns the lines, each with its `part` and the `supplierSku` of the purchase order's supplier. */
async function readLines(db, { role }, purchaseOrder) {
  const lines = await listRowsByIds(db, role, 'purchaseOrderLine', 'purchaseOrderId', [purchaseOrder.id]);
  const partIds = lines.map((line) => line.partId);
  const parts = new Map((await listRowsByIds(db, role, 'part', 'id', partIds)).map((part) => [part.id, part]));
  const supplierSkus = new Map(
    (await listRowsByIds(db, role, 'supplierPart', 'partId', partIds))
      .filter(({ supplierId }) => supplierId === purchaseOrder.supplierId)
      .map(({ partId, supplierSku }) => [partId, supplierSku]),
  );
  return lines
    .sort(compareByCreation)
    .map((line) => ({ ...line, part: parts.get(line.partId), supplierSku: supplierSkus.get(line.partId) }));
}

export function readPurchaseOrderRows({ pool }, actor, purchaseOrderId) {
  return withReadTransaction(pool, actor, async (db) => {
    const purchaseOrder = await readRow(db, actor, 'purchaseOrder', purchaseOrderId);
    return {
      ...(await readLetterheadRows(db, actor)),
      purchaseOrder,
      supplier: await readRow(db, actor, 'supplier', purchaseOrder.supplierId),
      shipTo: await findRow(db, actor, purchaseOrder.shipToKind, purchaseOrder.shipToId),
      lines: await readLines(db, actor, purchaseOrder),
      hasCosts: canRead(actor.role, 'purchaseOrderLine', 'unitCost'),
    };
  });
}
