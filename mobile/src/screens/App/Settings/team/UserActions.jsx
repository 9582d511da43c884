import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { DeactivationSheet } from './DeactivationSheet.jsx';
import { ReassignmentSheet } from './ReassignmentSheet.jsx';

export function UserActions({ userId, canReassign, canDeactivate }) {
  const { t } = useTranslation('settings');
  const showOverlay = useOverlay();
  return (
    <RowGroup>
      {canReassign && (
        <ListRow
          icon="account-switch-outline"
          title={t('team.reassignWork')}
          subtitle={t('team.reassignHint')}
          onPress={() => showOverlay(ReassignmentSheet, { userId })}
        />
      )}
      {canDeactivate && (
        <ListRow
          icon="account-cancel-outline"
          tone="error"
          title={t('deactivation.action')}
          titleColor="error"
          subtitle={t('deactivation.hint')}
          onPress={() => showOverlay(DeactivationSheet, { userId })}
        />
      )}
    </RowGroup>
  );
}
