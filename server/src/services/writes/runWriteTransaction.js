import { assignNumbers } from '@wrenchbook/domain/mutations/assignNumbers.js';
import { createRowWriter } from '@wrenchbook/domain/mutations/createRowWriter.js';
import { createUnitOfWork } from '@wrenchbook/domain/mutations/createUnitOfWork.js';
import { createRowSource } from '../../repositories/createRowSource.js';
import { withCompanyLock } from '../../repositories/transactions.js';
import { revokeAccess } from '../accounts/revokeAccess.js';
import { enqueueFileDeletions } from '../files/enqueueFileDeletions.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { saveChanges } from './saveChanges.js';

/** The actor of writes that no user makes, such as those of jobs. */
export function createSystemActor(companyId) {
  return { id: null, companyId, role: 'admin' };
}

/** Returns `[{ entity, id, row, previousRow }]`; `row` is null for a deletion and `previousRow` for a creation. */
function listChanges({ unitOfWork, source }) {
  return unitOfWork.changes
    .listChanges()
    .map(({ entity, id, row }) => ({ entity, id, row, previousRow: source.getCachedRow(entity, id) }))
    .filter(({ row, previousRow }) => row || previousRow);
}

/**
 * The only way to change entity rows. Under the company's lock, `applyChanges(transaction)` changes
 * `transaction.unitOfWork`; the server's own steps follow, and everything is saved and committed together.
 * `transaction.outcomes` collects `{ mutation, conflict, error }` for the notifications.
 */
export function runWriteTransaction(context, actor, applyChanges) {
  return withCompanyLock(context.pool, actor.companyId, async (db) => {
    const now = context.getNow();
    const source = createRowSource(db);
    const unitOfWork = createRowWriter(createUnitOfWork(source), { actor, now });
    const transaction = { db, source, unitOfWork, actor, now, config: context.config, outcomes: [] };

    const result = await applyChanges(transaction);

    await assignNumbers(unitOfWork, actor.companyId);
    const changes = listChanges(transaction);
    await revokeAccess(transaction, changes);
    await enqueueFileDeletions(transaction, changes);
    await createNotifications(transaction, changes);
    await saveChanges(transaction, listChanges(transaction));
    return result;
  });
}
