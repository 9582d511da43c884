import { normalizeSearchText } from '../values/text.js';

/** Makes `Serial No.`, `serial #`, `SERIAL_NUMBER` and `serialNumber` the same text, and `Nº de serie` `N° serie`. */
export function normalizeHeader(text) {
  return normalizeSearchText(text)
    .replaceAll('_', ' ')
    .replace(/#|\bn\.?°|\b(n\.?o|nr|nro|num|numero)\b/g, ' number ')
    .replace(/\b(of|de la|del|de)\b/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
