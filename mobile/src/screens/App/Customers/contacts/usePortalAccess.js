import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/organisms/ConfirmSheet.jsx';
import { InvitationSheet } from '#components/organisms/InvitationSheet.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';
import { PortalAccessSheet } from './PortalAccessSheet.jsx';

/** Returns the contact's active `portalUser`, if the role manages users, and the menu `actions` for its access. */
export function usePortalAccess(contact) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();
  const { database } = useSession().syncClient;
  const { showSuccess } = useToast();
  const save = useSave();
  const showOverlay = useOverlay();
  const linkedUser = useRow('user', isOffice(role) ? contact.portalUserId : null);
  const { name } = contact;

  const sendInvitation = (userId) => showOverlay(InvitationSheet, { userId });

  async function grantAccess() {
    const userId = await showOverlay(PortalAccessSheet, { contact });
    if (!userId) return;
    if (database.getRow('user', userId)?.firstSignedInAt) showSuccess(t('portal.restored', { name }));
    else await sendInvitation(userId);
  }

  async function revokeAccess() {
    const isConfirmed = await showOverlay(ConfirmSheet, {
      title: t('portal.revokeTitle'),
      message: t('portal.revokeMessage', { name }),
      confirmLabel: t('portal.confirmRevoke'),
      isDestructive: true,
    });
    if (isConfirmed) await save(buildUpdate('user', linkedUser, { active: false }), t('portal.revoked'));
  }

  if (!linkedUser?.active) {
    const grantAction = {
      icon: 'account-key-outline',
      label: t('portal.give'),
      hint: t('portal.giveHint'),
      onPress: grantAccess,
    };
    return { portalUser: null, actions: [isOffice(role) && !contact.archivedAt && grantAction] };
  }

  const inviteAction = {
    icon: 'email-fast-outline',
    label: t(role === 'admin' ? 'portal.inviteAgain' : 'portal.showSignInSteps'),
    onPress: () => sendInvitation(linkedUser.id),
  };
  const revokeAction = {
    icon: 'account-cancel-outline',
    label: t('portal.revoke'),
    hint: t('portal.revokeHint'),
    isDestructive: true,
    onPress: revokeAccess,
  };
  return { portalUser: linkedUser, actions: [!linkedUser.firstSignedInAt && inviteAction, revokeAction] };
}
