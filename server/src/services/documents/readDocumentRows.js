import { findChangesAfterSigning } from '@wrenchbook/domain/attachments/findChangesAfterSigning.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';
import { buildCustomerView } from '@wrenchbook/domain/workOrders/customerView.js';
import { readCustomerViewRows } from '../rows/readCustomerViewRows.js';
import { withRowReader } from '../rows/withRowReader.js';
import { createSystemActor } from '../writes/runWriteTransaction.js';

/** Reads as the system, because the equipment may have left the customer. Its name is then another customer's. */
async function readServicedEquipment(context, { companyId, customerId, equipmentId }) {
  const readEquipment = (reader) => reader.findRow('equipment', equipmentId);
  const equipment = await withRowReader(context, createSystemActor(companyId), readEquipment);
  if (!equipment) return null;
  const { name, model, serial } = equipment;
  return { name: equipment.customerId === customerId ? name : null, model, serial };
}

export async function readServiceReportRows(context, actor, workOrderId) {
  const rows = await withRowReader(context, actor, async (reader) => {
    const workOrder = await reader.getRow('workOrder', workOrderId);
    return {
      workOrder,
      company: await reader.getRow('company', actor.companyId),
      customer: await reader.findRow('customer', workOrder.customerId),
      branch: await reader.findRow('branch', workOrder.branchId),
      contact: await reader.findRow('contact', workOrder.contactId),
      view: buildCustomerView(await readCustomerViewRows(reader, workOrder.id)),
    };
  });
  return { ...rows, equipment: await readServicedEquipment(context, rows.workOrder) };
}

/** Reads the history as the system, because portal users may not read it and must get the same report. */
export function readChangesAfterSigning(context, workOrder, signature) {
  return withRowReader(context, createSystemActor(workOrder.companyId), async (reader) => {
    const listChildren = (entity) => reader.listRows(entity, 'workOrderId', [workOrder.id]);
    return findChangesAfterSigning(await reader.getRow('attachment', signature.id), {
      events: await listChildren('workOrderEvent'),
      laborEntries: await listChildren('laborEntry'),
      partUsages: await listChildren('partUsage'),
    });
  });
}

/** Returns the lines, each with its `part` and the `supplierSku` of the purchase order's supplier. */
async function readLines(reader, purchaseOrder) {
  const lines = await reader.listRows('purchaseOrderLine', 'purchaseOrderId', [purchaseOrder.id]);
  const partIds = lines.map((line) => line.partId);
  const parts = await reader.getRowsById('part', partIds);
  const supplierSkus = new Map(
    (await reader.listRows('supplierPart', 'partId', partIds))
      .filter(({ supplierId }) => supplierId === purchaseOrder.supplierId)
      .map(({ partId, supplierSku }) => [partId, supplierSku]),
  );
  return lines
    .sort(compareByCreation)
    .map((line) => ({ ...line, part: parts.get(line.partId), supplierSku: supplierSkus.get(line.partId) }));
}

export function readPurchaseOrderRows(context, actor, purchaseOrderId) {
  return withRowReader(context, actor, async (reader) => {
    const purchaseOrder = await reader.getRow('purchaseOrder', purchaseOrderId);
    return {
      purchaseOrder,
      company: await reader.getRow('company', actor.companyId),
      supplier: await reader.getRow('supplier', purchaseOrder.supplierId),
      shipTo: await reader.findRow(purchaseOrder.shipToKind, purchaseOrder.shipToId),
      lines: await readLines(reader, purchaseOrder),
      hasCosts: canRead(actor.role, 'purchaseOrderLine', 'unitCost'),
    };
  });
}
