import { createRequiredError, createValidationError, DomainError } from '../errors/DomainError.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { EMPLOYEE_ROLES } from '../users/roles.js';
import { assertDraft, PURCHASE_ORDER_STATUSES, SHIP_TO_KINDS } from './purchaseOrderValues.js';

const DRAFT_FIELDS = ['supplierId', 'shipToKind', 'shipToId', 'receiveWarehouseId'];
/** The transitions that a client may ask for; receptions cause the others. */
const NEXT_STATUSES = { draft: ['sent', 'cancelled'], sent: ['cancelled'], partially_received: ['received'] };

async function deriveShipping({ unitOfWork, row, hasChanged }) {
  const { shipToKind } = row;
  if (shipToKind === 'company') {
    if (!row.receiveWarehouseId) throw createRequiredError('receiveWarehouseId');
    return { shipToId: null };
  }

  const shipToId = row.shipToId ?? (shipToKind === 'warehouse' ? row.receiveWarehouseId : null);
  if (!shipToId) throw createRequiredError(shipToKind === 'warehouse' ? 'receiveWarehouseId' : 'shipToId');
  if (!(await unitOfWork.getRow(shipToKind, shipToId))) {
    throw createValidationError('shipToId', 'invalid', `must be the id of a ${shipToKind}`);
  }
  if (shipToKind === 'customer') return { receiveWarehouseId: null };
  const followsShipTo = !row.receiveWarehouseId || (hasChanged('shipToId') && !hasChanged('receiveWarehouseId'));
  return { shipToId, receiveWarehouseId: followsShipTo ? shipToId : row.receiveWarehouseId };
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
