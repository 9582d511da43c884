import { useTranslation } from 'react-i18next';
import { Chip } from '#components/atoms/Chip.jsx';
import { ChipBar } from '#components/molecules/ChipBar.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { EquipmentFilterSheet } from './EquipmentFilterSheet.jsx';

/** Edits the list's `filter`: `{ view, customerId, ownership }`. */
export function EquipmentChips({ filter, onChange }) {
  const { t } = useTranslation('equipment');
  const showOverlay = useOverlay();
  const conditionCount = [filter.customerId, filter.ownership].filter(Boolean).length;

  function renderViewChip(view) {
    return (
      <Chip label={t(`view.${view}`)} isSelected={filter.view === view} onPress={() => onChange({ ...filter, view })} />
    );
  }

  async function handleFilterPress() {
    const conditions = await showOverlay(EquipmentFilterSheet, { initialFilter: filter });
    if (conditions) onChange({ ...filter, ...conditions });
  }

  return (
    <ChipBar>
      {renderViewChip('active')}
      {renderViewChip('endingSoon')}
      <Chip
        icon="tune-variant"
        label={t('filter', { count: conditionCount })}
        isSelected={conditionCount > 0}
        onPress={handleFilterPress}
      />
      {renderViewChip('archived')}
    </ChipBar>
  );
}
