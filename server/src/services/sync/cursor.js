import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { isId } from '@wrenchbook/domain/values/ids.js';
import { isKnownChange } from '../../repositories/changeLog.js';

// A cursor holds:
// - `token` and `sequence`: the company's latest write transaction when the page was read;
// - `position`: the last sequence value that the device has received;
// - `heldAfterSequence`: only changes after this value can concern rows that the device already holds;
// - `day` and `workOrderCount`: the count in scope, which holds until the next change or the next UTC day.
const NUMBER_KEYS = ['sequence', 'position', 'heldAfterSequence', 'day', 'workOrderCount'];

function createCursorError() {
  return new DomainError('cursor_invalid', 'the cursor was not issued by this database; pull again without one');
}

export function encodeCursor(cursor) {
  return [cursor.token, ...NUMBER_KEYS.map((key) => cursor[key] ?? 0)].join('.');
}

/** Returns null for an omitted cursor. */
export function decodeCursor(text) {
  if (text === undefined || text === null || text === '') return null;
  const [token, ...numbers] = typeof text === 'string' ? text.split('.') : [];
  const isValid =
    isId(token) && numbers.length === NUMBER_KEYS.length && numbers.every((part) => /^\d{1,15}$/.test(part));
  if (!isValid) throw createCursorError();
  return { token, ...Object.fromEntries(NUMBER_KEYS.map((key, index) => [key, Number(numbers[index])])) };
}

export async function assertKnownCursor(db, cursor) {
  if (cursor && !(await isKnownChange(db, cursor))) throw createCursorError();
}
