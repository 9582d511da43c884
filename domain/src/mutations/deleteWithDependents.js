import { attachment } from '../attachments/attachment.js';
import { ENTITY_DEFINITIONS } from '../entities.js';
import { DomainError } from '../errors/DomainError.js';
import { purchaseOrder } from '../purchasing/purchaseOrder.js';
import { SHIP_TO_KINDS } from '../purchasing/purchaseOrderValues.js';

function listIncomingReferences(definition) {
  const references = ENTITY_DEFINITIONS.flatMap((referrer) =>
    referrer.referenceFields
      .filter((field) => field.references === definition.name && field.onDelete)
      .map((field) => ({ referrer, field: field.name, onDelete: field.onDelete })),
  );
  if (definition.attachmentOwnerType) references.push({ referrer: attachment, field: 'ownerId', onDelete: 'cascade' });
  if (SHIP_TO_KINDS.includes(definition.name)) {
    references.push({ referrer: purchaseOrder, field: 'shipToId', onDelete: 'restrict' });
  }
  return references;
}

/** Deletes a row and applies the `onDelete` behavior of every field that refers to it. */
export async function deleteWithDependents(unitOfWork, definition, id) {
  unitOfWork.deleteRow(definition.name, id);

  for (const { referrer, field, onDelete } of listIncomingReferences(definition)) {
    for (const row of await unitOfWork.listRows(referrer.name, { [field]: id })) {
      if (onDelete === 'restrict') {
        throw new DomainError('record_in_use', `${definition.name} ${id} is used by ${referrer.name} ${row.id}`, {
          details: { usedBy: referrer.name },
        });
      }
      // Clearing is not an edit: `updatedAt` stays, since it is also the time at which a work order was cancelled.
      if (onDelete === 'clear') unitOfWork.changes.setRow(referrer.name, row.id, { ...row, [field]: null });
      else await deleteWithDependents(unitOfWork, referrer, row.id);
    }
  }
}
