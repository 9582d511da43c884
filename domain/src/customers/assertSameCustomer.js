import { DomainError } from '../errors/DomainError.js';

/** Throws when the row of `entity` that the changed row names in `field` belongs to another customer. */
export async function assertSameCustomer({ unitOfWork, row, hasChanged }, entity, field) {
  if (!hasChanged(field, 'customerId')) return;
  const referencedRow = await unitOfWork.getRow(entity, row[field]);
  if (!referencedRow || referencedRow.customerId === row.customerId) return;
  throw new DomainError('customer_mismatch', `${field} ${row[field]} does not belong to customer ${row.customerId}`, {
    field,
  });
}
