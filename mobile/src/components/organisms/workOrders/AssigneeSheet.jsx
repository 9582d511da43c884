import { isAssignable } from '@wrenchbook/domain/users/roles.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { toggleItem } from '#repositories/toggleItem.js';
import { sortFieldStaffFirst } from '#repositories/users.js';
import { Avatar } from '../../atoms/Avatar.jsx';
import { CheckRow } from '../../molecules/CheckRow.jsx';
import { RowGroup } from '../../molecules/RowGroup.jsx';
import { Sheet } from '../Sheet.jsx';

/** Closes with the ids of the chosen users. Field staff come first, each with their number of open work orders. */
export function AssigneeSheet({ assigneeIds, onClose }) {
  const { t } = useTranslation('workOrders');
  const [selectedIds, setSelectedIds] = useState(assigneeIds);
  const openWorkOrders = useRows('workOrder').filter(isOpen);
  const candidates = useRows('user').filter((user) => isAssignable(user) || assigneeIds.includes(user.id));
  const users = sortFieldStaffFirst(candidates);

  return (
    <Sheet
      title={t('assign.title')}
      onDismiss={onClose}
      primaryAction={{ label: t('common:done'), onPress: () => onClose(selectedIds) }}
    >
      <RowGroup>
        {users.map(({ id, name, role }) => {
          const count = openWorkOrders.filter((workOrder) => workOrder.assigneeIds.includes(id)).length;
          return (
            <CheckRow
              key={id}
              aria-label={name}
              leading={<Avatar name={name} size={36} />}
              title={name}
              titleLines={2}
              subtitle={joinDetails(t(`terms:value.${role}`), t('assign.openJobs', { count }))}
              isChecked={selectedIds.includes(id)}
              onPress={() => setSelectedIds(toggleItem(selectedIds, id))}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
