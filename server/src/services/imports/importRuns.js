import { createNotFoundError } from '@wrenchbook/domain/errors/DomainError.js';
import { isId } from '@wrenchbook/domain/values/ids.js';
import { deleteExpiredImportRuns, findImportRun, upsertImportRun } from '../../repositories/importQueries.js';
import { withCompanyLock, withReadTransaction } from '../../repositories/transactions.js';
import { assertOffice } from '../assertOffice.js';

/** Stores `progress`, `{ processedCount, rowCount, result? }`, for an import whose client chose an `importId`. */
export async function saveImportRun({ pool, getNow }, actor, importId, progress) {
  if (!importId) return;
  await withCompanyLock(pool, actor.companyId, async (db) => {
    if (progress.result) await deleteExpiredImportRuns(db, getNow());
    await upsertImportRun(db, importId, progress, getNow());
  });
}

/** Returns `{ processedCount, rowCount, result }`; `result` is null while the import runs. */
export async function getImportRun({ pool }, actor, importId) {
  assertOffice(actor, 'read imports');
  const importRun = isId(importId) && (await withReadTransaction(pool, actor, (db) => findImportRun(db, importId)));
  if (!importRun) throw createNotFoundError('importRun', importId);
  return importRun;
}
