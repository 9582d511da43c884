import { isDeepStrictEqual } from 'node:util';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { isEmployee } from '@wrenchbook/domain/users/roles.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { addNotification, getLocale, getWorkOrderTarget } from './addNotification.js';
import { describeOverwrite } from './describeOverwrite.js';
import { describeRow } from './describeRows.js';
import { canReadWorkOrder, listActiveUsers } from './recipients.js';

/** A previous writer may have been unassigned or given another role since. */
function canReadRow(user, { entity, row, workOrder }) {
  if (!canRead(user.role, entity)) return false;
  if (isEmployee(user.role)) return true;
  if (entity === 'user') return row.id === user.id;
  return user.role === 'subcontractor' && Boolean(workOrder) && canReadWorkOrder(user, workOrder);
}

/** The value of a reference is the name of another row, and only employees read all of those. */
function canReadField(user, entity, field) {
  return canRead(user.role, entity, field) && (isEmployee(user.role) || !field.endsWith('Id'));
}

/** Rules can store something other than what the mutation sent, so `newValue` is taken from the saved row. */
function listEffectiveOverwrites(row, overwrites) {
  const getSavedValue = ({ field, key }) => (key === undefined ? row[field] : (row[field][key] ?? null));
  return overwrites
    .map((overwrite) => ({ ...overwrite, newValue: getSavedValue(overwrite) }))
    .filter((overwrite) => !isDeepStrictEqual(overwrite.overwrittenValue, overwrite.newValue));
}

/** Combines the outcomes of one row into `{ entity, row, workOrder, target, overwrites }`. */
async function combineConflicts({ source, unitOfWork }, outcomes) {
  const { entity, rowId } = outcomes[0].mutation;
  const savedRow = await unitOfWork.getRow(entity, rowId);
  // A later mutation of the same push can have deleted the row.
  const row = savedRow ?? source.getCachedRow(entity, rowId);
  const workOrder = entity === 'workOrder' ? row : await unitOfWork.getRow('workOrder', row.workOrderId);
  const overwrites = outcomes.flatMap(({ conflict }) => conflict.overwrites);
  return {
    entity,
    row,
    workOrder,
    target: workOrder ? getWorkOrderTarget(workOrder) : savedRow && { entity, rowId },
    overwrites: savedRow ? listEffectiveOverwrites(savedRow, overwrites) : overwrites,
  };
}

async function getUserName({ unitOfWork }, { t }, userId) {
  return (await unitOfWork.getRow('user', userId))?.name ?? t('integration');
}

/** The body is the text of `summaryKey`, then one line for each of `overwrites` that `user` may read. */
async function addConflictNotification(transaction, user, conflict, { kind, summaryKey, overwrites }) {
  const locale = await getLocale(transaction, user);
  const { t } = locale;
  const lines = [t(summaryKey, { name: await getUserName(transaction, locale, transaction.actor.id) })];
  for (const overwrite of overwrites.filter(({ field }) => canReadField(user, conflict.entity, field))) {
    const name = await getUserName(transaction, locale, overwrite.userId);
    lines.push(
      t(`${kind}.overwrite`, { name, ...(await describeOverwrite(transaction, locale, conflict, overwrite)) }),
    );
  }
  const title = t(`${kind}.title`, { row: describeRow(locale, conflict) });
  addNotification(transaction, user, { kind, title, body: lines.join('\n'), target: conflict.target });
}

function getConflictContent(actor, user, { overwrites }) {
  if (user.id === actor.id) {
    return { kind: 'conflict', summaryKey: overwrites.length > 0 ? 'conflict.kept' : 'conflict.merged', overwrites };
  }
  const ownOverwrites = overwrites.filter(({ userId }) => userId === user.id);
  return { kind: 'overwritten', summaryKey: 'overwritten.summary', overwrites: ownOverwrites };
}

/** For each row with a conflict, notifies the writer and each user whose value was overwritten, once. */
export async function notifyConflicts(transaction) {
  const { actor } = transaction;
  const outcomes = transaction.outcomes.filter(({ conflict }) => conflict);

  for (const rowOutcomes of groupBy(outcomes, ({ mutation }) => `${mutation.entity}:${mutation.rowId}`).values()) {
    const conflict = await combineConflicts(transaction, rowOutcomes);
    const writers = await listActiveUsers(transaction, [actor.id, ...conflict.overwrites.map(({ userId }) => userId)]);
    for (const user of writers.filter((writer) => canReadRow(writer, conflict))) {
      await addConflictNotification(transaction, user, conflict, getConflictContent(actor, user, conflict));
    }
  }
}
