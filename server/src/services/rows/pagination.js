import { createValidationError } from '@wrenchbook/domain/errors/DomainError.js';
import { isInstant } from '@wrenchbook/domain/values/dates.js';
import { isId } from '@wrenchbook/domain/values/ids.js';

export const DEFAULT_PAGE_SIZE = 100;

/** The instant in the cursor of a list that is ordered by id alone. */
const EPOCH = new Date(0).toISOString();

function encodePageCursor({ instant = EPOCH, id }) {
  return Buffer.from(`${instant} ${id}`).toString('base64url');
}

/** Returns the `{ instant, id }` of the previous page's last row, or null without a `cursor`. */
export function decodePageCursor(cursor) {
  if (!cursor) return null;
  const [instant, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  if (isInstant(instant) && isId(id)) return { instant: new Date(instant).toISOString(), id };
  throw createValidationError('cursor', 'invalid', 'must be the nextCursor of an earlier response');
}

/** Returns `{ rows, nextCursor }` from up to `limit + 1` rows, which are ordered by `instantField` and `idField`. */
export function buildPage(rows, limit, instantField, idField = 'id') {
  if (rows.length <= limit) return { rows, nextCursor: null };
  const lastRow = rows[limit - 1];
  const nextCursor = encodePageCursor({ instant: lastRow[instantField], id: lastRow[idField] });
  return { rows: rows.slice(0, limit), nextCursor };
}
