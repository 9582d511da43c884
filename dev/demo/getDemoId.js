import { deriveId } from '@wrenchbook/domain/values/ids.js';

/** Returns the id of the row that the files in data/ list under `key`. It is the same in every load. */
export function getDemoId(entity, key) {
  return deriveId('demo', entity, key);
}

export const DEMO_COMPANY_ID = getDemoId('company', 'northside');
