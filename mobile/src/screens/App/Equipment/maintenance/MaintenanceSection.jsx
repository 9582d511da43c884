import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { Section } from '#components/molecules/Section.jsx';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { sortOldestFirst } from '#repositories/ordering.js';
import { MaintenanceScheduleRow } from './MaintenanceScheduleRow.jsx';

export function MaintenanceSection({ equipmentId }) {
  const { t } = useTranslation('equipment');
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const schedules = sortOldestFirst(useRows('maintenanceSchedule', { equipmentId }));
  const addAction = canWrite(role, 'maintenanceSchedule', 'create') && {
    label: t('schedule.add'),
    onPress: () => navigation.navigate('MaintenanceScheduleForm', { equipmentId }),
  };

  return (
    <Section title={t('schedule.title')} action={addAction} emptyText={addAction && t('schedule.empty')}>
      {schedules.map((schedule) => (
        <MaintenanceScheduleRow key={schedule.id} schedule={schedule} />
      ))}
    </Section>
  );
}
