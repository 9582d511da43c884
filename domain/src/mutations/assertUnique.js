import { DomainError } from '../errors/DomainError.js';

/** Throws `code`, naming `field`, when another row of the changed entity matches `filter`. */
export async function assertUnique({ unitOfWork, mutation, row }, filter, code, field) {
  const rows = await unitOfWork.listRows(mutation.entity, filter);
  const duplicate = rows.find((other) => other.id !== row.id);
  if (!duplicate) return;
  throw new DomainError(code, `${field} ${row[field]} is already used by ${mutation.entity} ${duplicate.id}`, {
    field,
    details: { existingId: duplicate.id },
  });
}
