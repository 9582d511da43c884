import { deleteUserLinkTokens } from '../../repositories/linkTokens.js';
import { deleteUserSessions } from '../../repositories/sessions.js';

/** Deactivation ends a user's sessions and links; a new email address revokes the links sent to the old one. */
export async function revokeAccess({ db }, changes) {
  for (const { entity, row, previousRow } of changes) {
    if (entity !== 'user' || !previousRow) continue;
    const isDeactivated = previousRow.active && !row.active;
    if (isDeactivated) await deleteUserSessions(db, row);
    if (isDeactivated || row.email !== previousRow.email) await deleteUserLinkTokens(db, row);
  }
}
