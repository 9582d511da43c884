import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { SwitchField } from '#components/molecules/fields/SwitchField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useSessionStore } from '#hooks/useEnvironment.js';
import { useSyncStatus } from '#hooks/useSyncStatus.js';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation('account');
  const { pendingCount, rejectedCount } = useSyncStatus();
  const [signOut, isSigningOut] = useAsyncAction(useSessionStore((state) => state.signOut));
  const [isUnsentWorkDiscarded, setIsUnsentWorkDiscarded] = useState(false);
  const unsentCount = pendingCount + rejectedCount;

  return (
    <Sheet title={t('signOut.title')} message={t('signOut.message')} onDismiss={onClose}>
      {unsentCount > 0 && (
        <Column gap="sm">
          <InlineMessage tone="warning" message={t('signOut.unsent', { count: unsentCount })} />
          <SwitchField
            label={t('signOut.discard')}
            hint={t('signOut.discardHint')}
            value={isUnsentWorkDiscarded}
            onChange={setIsUnsentWorkDiscarded}
          />
        </Column>
      )}
      <Column gap="sm">
        <ActionButton
          variant={isUnsentWorkDiscarded ? 'danger' : 'accent'}
          label={t(isUnsentWorkDiscarded ? 'signOut.discardAction' : 'signOut.action')}
          isLoading={isSigningOut}
          onPress={() => signOut({ isUnsentWorkDiscarded })}
        />
        <ActionButton variant="text" label={t('common:cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
