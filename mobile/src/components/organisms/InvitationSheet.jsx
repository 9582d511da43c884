import { translateError } from '@wrenchbook/domain/errors/translateError.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvitation } from '#hooks/accounts/useInvitation.js';
import { useCopyText } from '#hooks/useCopyText.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { isConnectionError } from '#services/api/apiErrors.js';
import { InlineMessage } from '../molecules/InlineMessage.jsx';
import { Skeleton } from '../molecules/Skeleton.jsx';
import { Sheet } from './Sheet.jsx';

function AdminInvitationSheet({ user: { id, name, email }, onClose }) {
  const { t } = useTranslation('settings');
  const { url, error, isUserRejected, retry } = useInvitation(id);
  const copyText = useCopyText();
  const isOffline = Boolean(error) && isConnectionError(error);

  function getSheetProps() {
    const doneAction = { label: t('common:done'), onPress: onClose };
    if (url) {
      return {
        title: t('invitation.sent'),
        message: t('invitation.sentMessage', { email }),
        primaryAction: { icon: 'content-copy', label: t('invitation.copy'), onPress: () => copyText(url) },
        secondaryAction: doneAction,
      };
    }
    if (!error) return { title: t('invitation.sending') };

    const title = t('invitation.notSent');
    if (isUserRejected) return { title, message: t('invitation.rejected'), primaryAction: doneAction };
    return { title, primaryAction: { label: t('common:retry'), onPress: retry }, secondaryAction: doneAction };
  }

  return (
    <Sheet onDismiss={onClose} {...getSheetProps()}>
      {!url && !error && <Skeleton count={1} />}
      {Boolean(url) && <InlineMessage message={t('invitation.linkWarning', { name })} />}
      {isOffline && (
        <InlineMessage tone="warning" icon="cloud-off-outline" message={t('invitation.offline', { name })} />
      )}
      {error && !isOffline && <InlineMessage tone="error" message={translateError(t, error)} />}
    </Sheet>
  );
}

/** Sends `userId` an invitation and offers its link. A dispatcher, who may not invite, reads how the user signs in. */
export function InvitationSheet({ userId, onClose }) {
  const { t } = useTranslation('settings');
  const { role } = useCurrentUser();
  // The row disappears when the server rejects its creation.
  const [user] = useState(useRow('user', userId));

  if (role === 'admin') return <AdminInvitationSheet user={user} onClose={onClose} />;
  return (
    <Sheet
      title={t('invitation.selfServiceTitle', { name: user.name })}
      message={t('invitation.selfServiceMessage', { email: user.email })}
      primaryAction={{ label: t('common:done'), onPress: onClose }}
      onDismiss={onClose}
    />
  );
}
