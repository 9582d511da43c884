import { buildCreate, buildUpdate } from '../mutations/buildMutations.js';
import { toComparisonKey } from '../values/text.js';

/**
 * Returns `{ userId, mutations }` that let `contact` sign in to the portal with `email`.
 * The one of `portalUsers` (those of the contact's customer) who has that address is reactivated instead of created.
 */
export function buildPortalAccess(contact, email, portalUsers) {
  const existingUser = portalUsers.find((user) => user.email === toComparisonKey(email));
  const userMutation = existingUser
    ? buildUpdate('user', existingUser, { active: true })
    : buildCreate('user', { name: contact.name, email, role: 'portal', customerId: contact.customerId });
  const userId = userMutation.rowId;
  const contactMutation = buildUpdate('contact', contact, { portalUserId: userId, email: contact.email ?? email });
  return { userId, mutations: [userMutation, contactMutation] };
}
