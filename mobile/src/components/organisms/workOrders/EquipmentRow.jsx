import { useNavigation } from '@react-navigation/native';
import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { findCoverageAtCreation } from '@wrenchbook/domain/workOrders/workOrderDates.js';
import { useTranslation } from 'react-i18next';
import { useCompany } from '#hooks/useRows.js';
import { Badge } from '../../atoms/Badge.jsx';
import { DetailRow } from '../../molecules/DetailRow.jsx';

/** The work order's `equipment`, with what covered it on the day the work order was opened. */
export function EquipmentRow({ equipment, workOrder }) {
  const { t } = useTranslation('workOrders');
  const { timeZone } = useCompany();
  const navigation = useNavigation();
  const coverage = findCoverageAtCreation(workOrder, equipment, timeZone);

  return (
    <DetailRow
      icon="fridge-industrial-outline"
      label={t('serial', { serial: equipment.serial })}
      value={getEquipmentTitle(equipment)}
      badge={coverage && <Badge tone="success" icon="shield-check" label={t(`coverage.${coverage}`)} />}
      onPress={() => navigation.push('Equipment', { equipmentId: equipment.id })}
    />
  );
}
