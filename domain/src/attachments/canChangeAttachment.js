import { canWrite } from '../mutations/writeAccess.js';
import { isOffice } from '../users/roles.js';

/** Whether `user` may update or delete `attachment`, given that the user may add files to its owner. */
export function canChangeAttachment(user, { kind, createdBy }) {
  if (kind === 'signature' || !canWrite(user.role, 'attachment', 'delete')) return false;
  return isOffice(user.role) || createdBy === user.id;
}
