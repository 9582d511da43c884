import { withReadTransaction } from '../../repositories/transactions.js';
import { findDueOrders, saveCheckpoint } from '../../services/billing/dueOrderCache.js';
import { createSystemActor } from '../../services/writes/runWriteTransaction.js';

/** Adds up the changed work orders, outside the company's lock, so that a billing request finds few of them left. */
export async function updateBillingCheckpoint(context, { companyId }) {
  const actor = createSystemActor(companyId);
  const { checkpoint } = await withReadTransaction(context.pool, actor, findDueOrders);
  if (checkpoint) await saveCheckpoint(context, actor, checkpoint);
}
