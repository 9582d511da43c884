import Big from 'big.js';
import { createForbiddenError, createRequiredError } from '../errors/DomainError.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { assertOwnRow, authorizeWorkOrderChild } from '../workOrders/workOrderAccess.js';
import { recordEvent } from '../workOrders/workOrderEvent.js';
import { refreshPartDemand } from './partDemand.js';
import { recordMovements } from './stockLedger.js';

const WORKER_FIELDS = ['workOrderId', 'partId', 'warehouseId', 'quantity', 'technicianId', 'customFields'];
const WORKER_ACCESS = { create: WORKER_FIELDS, update: WORKER_FIELDS, delete: true };
const EVENT_KINDS = { create: 'part_added', update: 'part_edited', delete: 'part_removed' };

async function authorize(change) {
  const { actor, row, hasChanged } = change;
  await authorizeWorkOrderChild(change);
  assertOwnRow(change, 'technicianId');
  if (actor.role === 'subcontractor' && hasChanged('warehouseId') && row.warehouseId !== actor.defaultWarehouseId) {
    throw createForbiddenError(actor, 'take parts from another warehouse', 'warehouseId');
  }
}

async function deriveFields({ unitOfWork, action, actor, row }) {
  const technicianId = row.technicianId ?? actor.id;
  const warehouseId = row.warehouseId ?? (await unitOfWork.getRow('user', technicianId))?.defaultWarehouseId;
  if (!warehouseId) throw createRequiredError('warehouseId');

  const part = await unitOfWork.getRow('part', row.partId);
  const unitPrice = row.unitPrice ?? part?.price ?? null;
  if (action === 'update') return { warehouseId, unitPrice };
  const partFields = { partName: part?.name ?? null, partUnit: part?.unit ?? null, unitCost: part?.cost ?? null };
  return { technicianId, warehouseId, unitPrice, ...partFields };
}

/** Returns one movement per warehouse whose stock changes. A correction has the usage's time, so a later count stands. */
function listMovements({ action, row, previousRow }) {
  const quantities = new Map();
  if (previousRow) quantities.set(previousRow.warehouseId, new Big(previousRow.quantity));
  if (action !== 'delete') {
    quantities.set(row.warehouseId, new Big(quantities.get(row.warehouseId) ?? 0).minus(row.quantity));
  }
  const { partId, workOrderId, createdAt: occurredAt } = row;
  return [...quantities]
    .filter(([, quantity]) => !quantity.eq(0))
    .map(([warehouseId, quantity]) => ({ kind: 'usage', partId, workOrderId, warehouseId, quantity, occurredAt }));
}

async function applyEffects(change) {
  const { unitOfWork, action, row } = change;
  await recordMovements(change, listMovements(change));
  if (action === 'update' && !change.hasChanged('quantity')) return;
  recordEvent(change, row.workOrderId, EVENT_KINDS[action], { name: row.partName, quantity: row.quantity });
  await refreshPartDemand(unitOfWork, row.workOrderId);
}

export const partUsage = defineEntity({
  name: 'partUsage',
  fields: {
    workOrderId: types.defineReference('workOrder').required(),
    partId: types.defineReference('part').required(),
    warehouseId: types.defineReference('warehouse'),
    quantity: types.positiveQuantity.required(),
    technicianId: types.defineReference('user'),
    unitPrice: types.money,
  },
  computedFields: { partName: types.shortText, partUnit: types.shortText, unitCost: types.money },
  createOnlyFields: ['workOrderId', 'partId', 'technicianId'],
  hiddenFields: {
    technician: ['unitCost'],
    subcontractor: ['unitCost', 'unitPrice'],
    portal: ['unitCost', 'unitPrice', 'warehouseId'],
  },
  writeAccess: { technician: WORKER_ACCESS, subcontractor: WORKER_ACCESS },
  isWorkOrderChild: true,
  getSearchValues: (row) => [row.partName],
  authorize,
  deriveFields,
  applyEffects,
});
