import { findLatestChange } from '../../repositories/changeLog.js';
import {
  findBillingCheckpoint,
  listChangedWorkOrderIds,
  upsertBillingCheckpoint,
} from '../../repositories/reports/billingCheckpoints.js';
import { filterDueOrderIds } from '../../repositories/reports/billingQueries.js';
import { withCompanyLock } from '../../repositories/transactions.js';

const EMPTY_CHECKPOINT = { sequence: 0, workOrderIds: [] };

/**
 * Returns `{ dueOrderIds, checkpoint }`: all work orders that have an amount due in the snapshot of `db`, and the
 * checkpoint to store, if any. Only the work orders that changed after the stored checkpoint are added up.
 */
export async function findDueOrders(db) {
  const stored = (await findBillingCheckpoint(db)) ?? EMPTY_CHECKPOINT;
  const changedIds = new Set(await listChangedWorkOrderIds(db, stored.sequence));
  if (changedIds.size === 0) return { dueOrderIds: stored.workOrderIds, checkpoint: null };

  const unchangedIds = stored.workOrderIds.filter((id) => !changedIds.has(id));
  const workOrderIds = [...unchangedIds, ...(await filterDueOrderIds(db, [...changedIds]))];
  const { sequence } = await findLatestChange(db);
  return { dueOrderIds: workOrderIds, checkpoint: { sequence, workOrderIds } };
}

/** A checkpoint is right for its own sequence value, so it does not matter which of two callers stores last. */
export function saveCheckpoint({ pool }, actor, checkpoint) {
  return withCompanyLock(pool, actor.companyId, (db) => upsertBillingCheckpoint(db, checkpoint));
}
