import { notifyConflicts } from './notifyConflicts.js';
import { notifyOverdrawnBanks } from './notifyOverdrawnBanks.js';
import { notifyPortalActivity } from './notifyPortalActivity.js';
import { notifyRejectedWork } from './notifyRejectedWork.js';
import { notifyVisitChanges } from './notifyVisitChanges.js';
import { notifyWorkOrderEvents } from './notifyWorkOrderEvents.js';

/**
 * Adds the notifications, and enqueues the mail, that a write transaction causes.
 * This runs in every write, so each step inspects `changes` and `transaction.outcomes` before it reads any row.
 */
export async function createNotifications(transaction, changes) {
  await notifyConflicts(transaction);
  await notifyRejectedWork(transaction);
  await notifyPortalActivity(transaction, changes);
  await notifyWorkOrderEvents(transaction, changes);
  await notifyVisitChanges(transaction, changes);
  await notifyOverdrawnBanks(transaction, changes);
}
