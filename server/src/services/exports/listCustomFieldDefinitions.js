import { listActiveDefinitions } from '@wrenchbook/domain/customFields/customFieldValues.js';
import { createRowSource } from '../../repositories/createRowSource.js';
import { withReadTransaction } from '../../repositories/transactions.js';

/** Returns the custom field definitions of `entity`, the archived ones last. */
export async function listCustomFieldDefinitions({ pool }, actor, entity) {
  const definitions = await withReadTransaction(pool, actor, (db) =>
    createRowSource(db).listRows('customFieldDef', { entity }),
  );
  return [...listActiveDefinitions(definitions), ...definitions.filter((definition) => definition.archivedAt)];
}
