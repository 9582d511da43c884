import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';
import { InvitationSheet } from '#components/organisms/InvitationSheet.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { useOpenWork } from '#hooks/workOrders/useOpenWork.js';
import { canManageRole } from '#repositories/users.js';
import { LastSyncRow } from './LastSyncRow.jsx';
import { OpenWorkRow } from './OpenWorkRow.jsx';
import { UserActions } from './UserActions.jsx';
import { UserCard } from './UserCard.jsx';

export function UserScreen({ navigation, route }) {
  const { userId } = route.params;
  const { t } = useTranslation('settings');
  const currentUser = useCurrentUser();
  const save = useSave();
  const showOverlay = useOverlay();
  const user = useRow('user', userId);
  const openWork = useOpenWork(userId);
  // A second invitation voids the first, so a double tap must open one sheet.
  const [inviteUser] = useAsyncAction(() => showOverlay(InvitationSheet, { userId }));
  if (!user) return <MissingRecordScreen entity="user" />;

  const isAdmin = currentUser.role === 'admin';
  const canEdit = canManageRole(currentUser, user.role);
  const hasOpenWork = openWork.workOrders.length > 0;
  const openForm = () => navigation.navigate('UserForm', { userId });
  const reactivateUser = () =>
    save(buildUpdate('user', user, { active: true }), t('team.reactivated', { name: user.name }));

  function listActions() {
    if (!canEdit) return [];
    const editAction = { label: t('common:edit'), onPress: openForm };
    if (!user.active) return [{ label: t('team.reactivate'), onPress: reactivateUser }, editAction];
    if (isAdmin && !user.firstSignedInAt) return [{ label: t('team.sendInvitation'), onPress: inviteUser }, editAction];
    return [{ icon: 'pencil-outline', ...editAction }];
  }

  const [primaryAction, secondaryAction] = listActions();
  return (
    <Screen
      title={t(user.role === 'portal' ? 'team.portalUser' : 'terms:entity.user')}
      primaryAction={primaryAction}
      secondaryAction={secondaryAction}
    >
      <ScrollContent isRefreshable>
        {!canEdit && <InlineMessage tone="neutral" icon="lock-outline" message={t('team.adminOnly')} />}
        {!user.active && hasOpenWork && <InlineMessage tone="warning" message={t('team.stillAssigned')} />}
        <UserCard user={user} />
        <RowGroup>
          <DetailRow icon="email-outline" label={t('terms:field.email')} value={user.email} />
          <DetailRow icon="shield-account-outline" label={t('team.access')} value={t(`team.roleHint.${user.role}`)} />
          {user.active && <LastSyncRow user={user} />}
          {user.role !== 'portal' && <OpenWorkRow openWork={openWork} />}
        </RowGroup>
        <CustomFieldValues entity="user" row={user} />
        <UserActions
          userId={userId}
          canReassign={hasOpenWork}
          canDeactivate={canEdit && user.active && userId !== currentUser.id}
        />
      </ScrollContent>
    </Screen>
  );
}
