import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { isAssignable } from '@wrenchbook/domain/users/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '#components/atoms/Avatar.jsx';
import { CheckRow } from '#components/molecules/CheckRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { canManageRole, sortFieldStaffFirst } from '#repositories/users.js';

/** Chooses the users whose default is `warehouse`. Field staff come first, each with their current default. */
export function DefaultUsersSheet({ warehouse, onClose }) {
  const { t } = useTranslation('inventory');
  const save = useSave();
  const warehouses = useRows('warehouse');
  const currentUser = useCurrentUser();
  const editableUsers = useRows('user').filter((user) => isAssignable(user) && canManageRole(currentUser, user.role));
  const users = sortFieldStaffFirst(editableUsers);
  const [choicesByUserId, setChoicesByUserId] = useState({});

  const hasAsDefault = (user) => user.defaultWarehouseId === warehouse.id;
  const isChecked = (user) => choicesByUserId[user.id] ?? hasAsDefault(user);
  const getDefaultName = (user) => warehouses.find(({ id }) => id === user.defaultWarehouseId)?.name;

  async function handleSave() {
    const mutations = users
      .filter((user) => isChecked(user) !== hasAsDefault(user))
      .map((user) => buildUpdate('user', user, { defaultWarehouseId: isChecked(user) ? warehouse.id : null }));
    if (await save(mutations)) onClose();
  }

  return (
    <Sheet
      title={t('warehouses.defaultFor')}
      message={t('warehouses.defaultMessage', { name: warehouse.name })}
      primaryAction={{ label: t('common:save'), onPress: handleSave }}
      onDismiss={onClose}
    >
      <RowGroup>
        {users.map((user) => (
          <CheckRow
            key={user.id}
            aria-label={user.name}
            leading={<Avatar name={user.name} size={36} />}
            title={user.name}
            subtitle={joinDetails(t(`terms:value.${user.role}`), getDefaultName(user) ?? t('warehouses.noDefault'))}
            isChecked={isChecked(user)}
            onPress={() => setChoicesByUserId({ ...choicesByUserId, [user.id]: !isChecked(user) })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
