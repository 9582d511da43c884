import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { buildReassignment } from '@wrenchbook/domain/users/openWork.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useRow } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { useOpenWork } from '#hooks/workOrders/useOpenWork.js';
import { LastSyncRow } from './LastSyncRow.jsx';
import { NextAssigneeField } from './NextAssigneeField.jsx';
import { OpenWorkRow } from './OpenWorkRow.jsx';

export function DeactivationSheet({ userId, onClose }) {
  const { t } = useTranslation('settings');
  const save = useSave();
  const user = useRow('user', userId);
  const openWork = useOpenWork(userId);
  const [nextUserId, setNextUserId] = useState(null);
  const hasOpenWork = openWork.workOrders.length > 0;

  const [deactivateUser, isSaving] = useAsyncAction(async () => {
    const reassignment = nextUserId ? buildReassignment(openWork, userId, nextUserId) : [];
    const deactivation = buildUpdate('user', user, { active: false });
    if (await save([deactivation, ...reassignment], t('deactivation.done', { name: user.name }))) onClose();
  });

  return (
    <Sheet
      title={t('deactivation.title', { name: user.name })}
      message={t(user.role === 'portal' ? 'deactivation.portalMessage' : 'deactivation.message')}
      primaryAction={{
        label: t('deactivation.confirm'),
        variant: 'danger',
        isLoading: isSaving,
        onPress: deactivateUser,
      }}
      secondaryAction={{ label: t('common:cancel'), onPress: onClose }}
      onDismiss={onClose}
    >
      <RowGroup>
        <LastSyncRow user={user} />
        {hasOpenWork && <OpenWorkRow openWork={openWork} />}
      </RowGroup>
      {Boolean(user.firstSignedInAt) && <InlineMessage tone="warning" message={t('deactivation.unsentWarning')} />}
      {hasOpenWork && (
        <NextAssigneeField
          previousUserId={userId}
          placeholder={t('deactivation.decideLater')}
          value={nextUserId}
          onChange={setNextUserId}
        />
      )}
    </Sheet>
  );
}
