import { isConnectionError } from '../../repositories/databaseErrors.js';
import { createSystemActor, runWriteTransaction } from '../../services/writes/runWriteTransaction.js';

const BATCH_SIZE = 50;

function splitIntoBatches(ids, batchSize) {
  const batches = [];
  for (let index = 0; index < ids.length; index += batchSize) batches.push(ids.slice(index, index + batchSize));
  return batches;
}

/**
 * Runs `processBatch(transaction, batchIds)` over `ids` in short write transactions, between which users' writes get
 * the company's lock. `processBatch` may return ids that need another transaction. A batch that fails is repeated
 * one id at a time, so that only the failing row is reported and left out.
 */
export async function processInBatches(context, { companyId, signal, reportError }, ids, processBatch) {
  const actor = createSystemActor(companyId);
  const pendingBatches = splitIntoBatches(ids, BATCH_SIZE);

  while (pendingBatches.length > 0 && !signal?.aborted) {
    const batchIds = pendingBatches.shift();
    try {
      const remainingIds = await runWriteTransaction(context, actor, (transaction) =>
        processBatch(transaction, batchIds),
      );
      if (remainingIds?.length > 0) pendingBatches.unshift(remainingIds);
    } catch (error) {
      if (isConnectionError(error)) throw error;
      if (batchIds.length > 1) pendingBatches.unshift(...splitIntoBatches(batchIds, 1));
      else reportError(error, batchIds[0]);
    }
  }
}
