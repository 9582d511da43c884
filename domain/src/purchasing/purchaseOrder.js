import { createRequiredError, createValidationError, DomainError } from '../errors/DomainError.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { EMPLOYEE_ROLES } from '../users/roles.js';
import { assertDraft, PURCHASE_ORDER_STATUSES, SHIP_TO_KINDS } from './purchaseOrderValues.js';

const DRAFT_FIELDS = ['supplierId', 'shipToKind', 'shipToId', 'receiveWarehouseId'];
/** The transitions that a client may ask for; receptions cause the others. */
const NEXT_STATUSES = { draft: ['sent', 'cancelled'], sent: ['cancelled'], partially_received: ['received'] };

/** `shipToId` and `receiveWarehouseId` follow each other, unless one write sets both. */
function deriveWarehouseShipping({ row, hasChanged }) {
  const newShipToId = hasChanged('shipToId') ? row.shipToId : null;
  const newWarehouseId = hasChanged('receiveWarehouseId') ? row.receiveWarehouseId : null;
  const receiveWarehouseId = newWarehouseId ?? newShipToId ?? row.receiveWarehouseId;
  const keptShipToId = hasChanged('shipToKind') ? null : row.shipToId;
  return { shipToId: newShipToId ?? newWarehouseId ?? keptShipToId ?? receiveWarehouseId, receiveWarehouseId };
}

function deriveShippingFields(change) {
  const { shipToKind, shipToId, receiveWarehouseId } = change.row;
  if (shipToKind === 'company') return { shipToId: null, receiveWarehouseId };
  if (shipToKind === 'customer') return { shipToId, receiveWarehouseId: null };
  return deriveWarehouseShipping(change);
}

async function deriveShipping(change) {
  const { shipToKind } = change.row;
  const shipping = deriveShippingFields(change);
  if (shipToKind !== 'customer' && !shipping.receiveWarehouseId) throw createRequiredError('receiveWarehouseId');
  if (shipToKind === 'company') return shipping;
  if (!shipping.shipToId) throw createRequiredError('shipToId');
  if (await change.unitOfWork.getRow(shipToKind, shipping.shipToId)) return shipping;
  throw createValidationError('shipToId', 'invalid', `must be the id of a ${shipToKind}`);
}

async function deriveStatusFields({ unitOfWork, row, previousRow, occurredAt }) {
  const previousStatus = previousRow?.status ?? 'draft';
  if (row.status === previousStatus) return {};
  if (!NEXT_STATUSES[previousStatus]?.includes(row.status)) {
    throw new DomainError('invalid_status_transition', `status cannot change from ${previousStatus} to ${row.status}`, {
      field: 'status',
    });
  }
  if (row.status !== 'sent') return {};
  const lines = await unitOfWork.listRows('purchaseOrderLine', { purchaseOrderId: row.id });
  if (lines.length === 0) throw new DomainError('purchase_order_empty', `purchase order ${row.id} has no lines`);
  return { sentAt: occurredAt };
}

async function deriveFields(change) {
  const { previousRow, hasChanged } = change;
  if (previousRow && !hasChanged(...DRAFT_FIELDS)) return deriveStatusFields(change);
  if (previousRow) assertDraft(previousRow);
  return { ...(await deriveShipping(change)), ...(await deriveStatusFields(change)) };
}

export const purchaseOrder = defineEntity({
  name: 'purchaseOrder',
  fields: {
    supplierId: types.defineReference('supplier').required(),
    status: types.defineEnum(PURCHASE_ORDER_STATUSES).default('draft').required(),
    shipToKind: types.defineEnum(SHIP_TO_KINDS).default('company').required(),
    shipToId: types.id,
    receiveWarehouseId: types.defineReference('warehouse'),
    notes: types.longText,
  },
  computedFields: { number: types.shortText, sentAt: types.instant },
  readRoles: EMPLOYEE_ROLES,
  getSearchValues: (row) => [row.number],
  deriveFields,
  checkDelete: ({ row }) => assertDraft(row),
});
