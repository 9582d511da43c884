import { getEntityDefinition } from '../entities.js';
import { DomainError } from '../errors/DomainError.js';

/** Returns `[{ field, entity, rowId }]` for each row that `fields`, of a row of `entity`, refer to. */
export function listReferences(entity, fields) {
  const definition = getEntityDefinition(entity);
  const references = definition.listExtraReferences?.(fields) ?? [];
  for (const { name, kind, references: referencedEntity } of definition.referenceFields) {
    if (!fields[name]) continue;
    const rowIds = kind === 'idList' ? fields[name] : [fields[name]];
    for (const rowId of rowIds) references.push({ field: name, entity: referencedEntity, rowId });
  }
  return references;
}

/** Refuses a mutation that names a missing row. Only a source with all of the company's rows can run this. */
export async function checkReferences(unitOfWork, mutation) {
  for (const { field, entity, rowId } of listReferences(mutation.entity, mutation.fields)) {
    if (await unitOfWork.getRow(entity, rowId)) continue;
    throw new DomainError('reference_not_found', `${field} refers to ${entity} ${rowId}, which does not exist`, {
      field,
      details: { entity, rowId },
    });
  }
}
