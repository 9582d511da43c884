import { getCoverageState } from '@wrenchbook/domain/equipment/coverage.js';
import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { COVERAGE_END_FIELDS } from '#repositories/equipment/equipmentList.js';
import { BadgeRow } from '../../molecules/BadgeRow.jsx';
import { ListCard } from '../../molecules/ListCard.jsx';

/** `onOpen` receives the equipment's id, and must keep its identity between renders. */
export const EquipmentCard = memo(function EquipmentCard({ equipment, today, hasCustomerName, isSelected, onOpen }) {
  const { t } = useTranslation('equipment');
  const customer = useRow('customer', equipment.customerId);
  const branch = useRow('branch', equipment.branchId);
  const title = getEquipmentTitle(equipment);
  const identifiers = [equipment.model, equipment.serial].filter((text) => text !== title);
  const site = joinDetails(hasCustomerName && (customer?.name ?? t('workOrders:ownEquipment')), branch?.name);

  const coverageBadges = Object.entries(COVERAGE_END_FIELDS).map(([kind, field]) => {
    const { state, daysLeft } = getCoverageState(equipment[field], today);
    if (state === 'ending') return { tone: 'warning', label: t(`coverage.ending.${kind}`, { count: daysLeft }) };
    return state === 'active' && { tone: 'success', label: t(`workOrders:coverage.${kind}`) };
  });

  return (
    <ListCard
      icon="fridge-industrial-outline"
      title={title}
      titleLines={2}
      subtitle={[joinDetails(...identifiers), site].filter(Boolean).join('\n')}
      trailing={null}
      isSelected={isSelected}
      onPress={() => onOpen(equipment.id)}
    >
      <BadgeRow badges={equipment.archivedAt ? [{ label: t('common:archived') }] : coverageBadges} />
    </ListCard>
  );
});
