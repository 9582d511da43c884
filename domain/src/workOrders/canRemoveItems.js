import { isOffice } from '../users/roles.js';

/** Only the office removes or relaxes required tasks and questions. `items` is `[{ required }]`. */
export function canRemoveItems(role, items) {
  return isOffice(role) || items.every((item) => !item.required);
}
