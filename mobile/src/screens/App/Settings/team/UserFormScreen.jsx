import { WORKER_ROLES } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { RadioField } from '#components/molecules/fields/RadioField.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { WarehouseField } from '#components/organisms/inventory/WarehouseField.jsx';
import { InvitationSheet } from '#components/organisms/InvitationSheet.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { canManageRole } from '#repositories/users.js';

const FIELD_NAMES = ['name', 'email', 'role', 'customerId', 'defaultWarehouseId'];

/** Edits the user `userId`, or creates and invites one whose role starts as `role`. */
export function UserFormScreen({ navigation, route }) {
  const { userId, role: initialRole } = route.params;
  const { t } = useTranslation('settings');
  const currentUser = useCurrentUser();
  const showOverlay = useOverlay();
  const user = useRow('user', userId);
  const isAdmin = currentUser.role === 'admin';
  const isSelf = currentUser.id === userId;
  const roleOptions = WORKER_ROLES.filter((role) => canManageRole(currentUser, role)).map((role) => ({
    value: role,
    label: t(`terms:value.${role}`),
    hint: t(`team.roleHint.${role}`),
  }));

  function handleSaved(id) {
    navigation.goBack();
    if (!user) showOverlay(InvitationSheet, { userId: id });
  }

  const form = useEntityForm({
    entity: 'user',
    row: user,
    fieldNames: FIELD_NAMES,
    initialValues: user ? {} : { role: initialRole },
    getRequiredFields: ({ role }) => (role === 'portal' ? ['customerId'] : []),
    onSaved: handleSaved,
  });
  const isPortalUser = form.values.role === 'portal';
  const newTitle = t(isPortalUser ? 'team.newPortalUser' : 'team.newMember');

  return (
    <FormScreen
      form={form}
      title={user ? t('team.edit') : newTitle}
      subtitle={user?.name}
      submitLabel={!user && isAdmin ? t('team.sendInvitation') : undefined}
    >
      <TextField kind="name" {...form.getField('name')} />
      <TextField kind="email" hint={t('team.emailHint')} {...form.getField('email')} />
      {isSelf && <InlineMessage tone="neutral" icon="lock-outline" message={t('team.ownRole')} />}
      {!isSelf && !isPortalUser && <RadioField options={roleOptions} {...form.getField('role')} />}
      {isPortalUser ? (
        <RecordField
          entity="customer"
          isClearable={false}
          hint={t('team.roleHint.portal')}
          {...form.getField('customerId')}
        />
      ) : (
        <WarehouseField
          placeholder={t('common:optional')}
          hint={t('team.warehouseHint')}
          {...form.getField('defaultWarehouseId')}
        />
      )}
    </FormScreen>
  );
}
