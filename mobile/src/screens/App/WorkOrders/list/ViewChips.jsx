import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { Chip } from '#components/atoms/Chip.jsx';
import { ChipBar } from '#components/molecules/ChipBar.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { countConditions, VIEW_PREDICATES } from '#repositories/workOrders/workOrderFilters.js';
import { WorkOrderFilterSheet } from './WorkOrderFilterSheet.jsx';

export function ViewChips({ workOrders, view, filter, onViewChange, onFilterChange }) {
  const { t } = useTranslation('workOrders');
  const user = useCurrentUser();
  const showOverlay = useOverlay();
  const conditionCount = countConditions(filter);
  const appendCount = (label, count) => (count > 0 ? `${label} ${count}` : label);

  function renderViewChip(name) {
    const count = workOrders.filter((workOrder) => VIEW_PREDICATES[name](workOrder, user.id)).length;
    return (
      <Chip
        key={name}
        label={appendCount(t(`view.${name}`), count)}
        isSelected={name === view}
        onPress={() => onViewChange(name)}
      />
    );
  }

  async function handleFilterPress() {
    const nextFilter = await showOverlay(WorkOrderFilterSheet, { initialFilter: filter });
    if (nextFilter) onFilterChange(nextFilter);
  }

  return (
    <ChipBar>
      {(isOffice(user.role) ? ['open', 'mine', 'unassigned'] : ['mine', 'finishedByMe']).map(renderViewChip)}
      <Chip
        icon="tune-variant"
        label={appendCount(t('filter.action'), conditionCount)}
        isSelected={conditionCount > 0}
        onPress={handleFilterPress}
      />
      {isOffice(user.role) && renderViewChip('completed')}
    </ChipBar>
  );
}
