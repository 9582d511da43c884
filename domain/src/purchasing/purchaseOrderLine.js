import { createNotFoundError } from '../errors/DomainError.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { EMPLOYEE_ROLES } from '../users/roles.js';
import { assertDraft } from './purchaseOrderValues.js';

async function authorize({ unitOfWork, row }) {
  const purchaseOrder = await unitOfWork.getRow('purchaseOrder', row.purchaseOrderId);
  if (!purchaseOrder) throw createNotFoundError('purchaseOrder', row.purchaseOrderId);
  assertDraft(purchaseOrder);
}

async function deriveFields({ unitOfWork, fields, row, hasChanged }) {
  const unitCost = hasChanged('partId') ? fields.unitCost : row.unitCost;
  return { unitCost: unitCost ?? (await unitOfWork.getRow('part', row.partId))?.cost ?? null };
}

export const purchaseOrderLine = defineEntity({
  name: 'purchaseOrderLine',
  fields: {
    purchaseOrderId: types.defineReference('purchaseOrder', 'cascade').required(),
    partId: types.defineReference('part').required(),
    qtyOrdered: types.positiveQuantity.required(),
    unitCost: types.money,
  },
  computedFields: { qtyReceived: types.quantity.default('0').required() },
  createOnlyFields: ['purchaseOrderId'],
  readRoles: EMPLOYEE_ROLES,
  hiddenFields: { technician: ['unitCost'] },
  authorize,
  deriveFields,
});
