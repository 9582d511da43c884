import { createForbiddenError, createRequiredError, createValidationError } from '../errors/DomainError.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { validateValue } from '../schemas/validateValue.js';
import { EMPLOYEE_ROLES, isOffice } from '../users/roles.js';
import { serializeQuantity, sumDecimals } from '../values/decimals.js';
import { getStockId } from './stock.js';
import { getMovementEffect, postMovement } from './stockLedger.js';

function authorize({ actor, row }) {
  if (row.kind === 'adjustment' && !isOffice(actor.role)) throw createForbiddenError(actor, 'adjust stock', 'kind');
}

function deriveAdjustment({ row }) {
  if (row.quantity === null) throw createRequiredError('quantity');
  if (Number(row.quantity) === 0) throw createValidationError('quantity', 'nonZero', 'must not be 0');
  return { countedQuantity: null, destinationWarehouseId: null };
}

function deriveTransfer({ row }) {
  validateValue(types.positiveQuantity.required(), row.quantity, 'quantity');
  if (!row.destinationWarehouseId) throw createRequiredError('destinationWarehouseId');
  if (row.destinationWarehouseId === row.warehouseId) {
    throw createValidationError('destinationWarehouseId', 'sameWarehouse', 'must differ from warehouseId');
  }
  return { countedQuantity: null };
}

/** Movements that happened after the count, but arrived before it, stay on top of the counted quantity. */
async function deriveCount({ unitOfWork, row, occurredAt }) {
  if (row.countedQuantity === null) throw createRequiredError('countedQuantity');
  const stock = await unitOfWork.getRow('stock', getStockId(row.partId, row.warehouseId));
  const movements = await unitOfWork.listRows('stockMovement', { partId: row.partId });
  const laterEffects = movements
    .filter((movement) => movement.occurredAt > occurredAt)
    .map((movement) => getMovementEffect(movement, row.warehouseId));
  const difference = sumDecimals([row.countedQuantity, ...laterEffects]).minus(stock?.onHand ?? 0);
  return { quantity: serializeQuantity(difference), destinationWarehouseId: null };
}

const DERIVE_BY_KIND = { adjustment: deriveAdjustment, transfer: deriveTransfer, count: deriveCount };

async function deriveFields(change) {
  const deriveKindFields = DERIVE_BY_KIND[change.row.kind];
  if (!deriveKindFields) throw createValidationError('kind', 'oneOf', 'must be adjustment, count or transfer');
  return { ...(await deriveKindFields(change)), occurredAt: change.occurredAt };
}

export const stockMovement = defineEntity({
  name: 'stockMovement',
  fields: {
    kind: types.defineEnum(['adjustment', 'count', 'transfer', 'usage', 'reception']).required(),
    partId: types.defineReference('part').required(),
    warehouseId: types.defineReference('warehouse').required(),
    destinationWarehouseId: types.defineReference('warehouse'),
    quantity: types.signedQuantity,
    countedQuantity: types.quantity,
    reason: types.defineText(500),
  },
  computedFields: {
    occurredAt: types.instant.required(),
    workOrderId: types.defineReference('workOrder'),
    purchaseOrderId: types.defineReference('purchaseOrder'),
    offsetMovementId: types.id,
  },
  readRoles: EMPLOYEE_ROLES,
  writeAccess: { office: { create: true }, technician: { create: true } },
  isSynced: false,
  getSearchValues: (row) => [row.reason],
  authorize,
  deriveFields,
  applyEffects: ({ unitOfWork, row }) => postMovement(unitOfWork, row),
});
