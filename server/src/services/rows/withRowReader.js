import { listRowsByIds } from '../../repositories/rowQueries.js';
import { withReadTransaction } from '../../repositories/transactions.js';
import { readRow } from './readRows.js';

function createRowReader(db, actor) {
  /** Returns the readable rows whose `field` is one of `ids`. Null ids are skipped. */
  function listRows(entity, field, ids) {
    return listRowsByIds(db, actor.role, entity, field, [...new Set(ids)].filter(Boolean));
  }

  async function getRowsById(entity, ids) {
    return new Map((await listRows(entity, 'id', ids)).map((row) => [row.id, row]));
  }

  async function findRow(entity, id) {
    return (await listRows(entity, 'id', [id]))[0] ?? null;
  }

  return { listRows, getRowsById, findRow, getRow: (entity, id) => readRow(db, actor, entity, id) };
}

/** Runs `readRows(reader)` on one snapshot of the rows and fields that `actor` may read. */
export function withRowReader({ pool }, actor, readRows) {
  return withReadTransaction(pool, actor, (db) => readRows(createRowReader(db, actor)));
}
