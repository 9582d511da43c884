import { createForbiddenError, createNotFoundError } from '@wrenchbook/domain/errors/DomainError.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { isId } from '@wrenchbook/domain/values/ids.js';
import { selectRowPage } from '../../repositories/rowQueries.js';
import { listRowsByIds } from '../../repositories/rowQueries.js';
import { withReadTransaction } from '../../repositories/transactions.js';
import { buildPage } from './pagination.js';
import { parseListQuery } from './parseListQuery.js';

export function assertReadAccess(actor, entity) {
  if (!canRead(actor.role, entity)) throw createForbiddenError(actor, `read ${entity}`);
}

/** Reads one row inside a read transaction of `actor`. Throws `not_found` for a missing or unreadable row. */
export async function readRow(db, actor, entity, id) {
  assertReadAccess(actor, entity);
  const [row] = await listRowsByIds(db, actor.role, entity, 'id', [id].filter(isId));
  if (!row) throw createNotFoundError(entity, id);
  return row;
}

export function getRow({ pool }, actor, entity, id) {
  return withReadTransaction(pool, actor, (db) => readRow(db, actor, entity, id));
}

/** Returns `{ items, nextCursor }` for the query parameters of a collection. */
export async function listRows({ pool }, actor, entity, query) {
  assertReadAccess(actor, entity);
  const options = parseListQuery(actor, entity, query);
  const rows = await withReadTransaction(pool, actor, (db) =>
    selectRowPage(db, actor.role, entity, { ...options, limit: options.limit + 1 }),
  );
  const page = buildPage(rows, options.limit, 'createdAt');
  return { items: page.rows, nextCursor: page.nextCursor };
}
