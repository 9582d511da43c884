import { buildReassignment } from '@wrenchbook/domain/users/openWork.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useSave } from '#hooks/useSave.js';
import { useOpenWork } from '#hooks/workOrders/useOpenWork.js';
import { NextAssigneeField } from './NextAssigneeField.jsx';
import { OpenWorkRow } from './OpenWorkRow.jsx';

export function ReassignmentSheet({ userId, onClose }) {
  const { t } = useTranslation('settings');
  const save = useSave();
  const openWork = useOpenWork(userId);
  const [nextUserId, setNextUserId] = useState(null);
  const [reassignWork, isSaving] = useAsyncAction(async () => {
    if (await save(buildReassignment(openWork, userId, nextUserId), t('team.reassigned'))) onClose();
  });

  return (
    <Sheet
      title={t('team.reassignWork')}
      message={t('team.reassignHint')}
      primaryAction={{ label: t('team.reassign'), disabled: !nextUserId, isLoading: isSaving, onPress: reassignWork }}
      onDismiss={onClose}
    >
      <RowGroup>
        <OpenWorkRow openWork={openWork} />
      </RowGroup>
      <NextAssigneeField previousUserId={userId} value={nextUserId} onChange={setNextUserId} />
    </Sheet>
  );
}
