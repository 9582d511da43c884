import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';
import { MenuSheet } from '#components/organisms/MenuSheet.jsx';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useUserNames } from '#hooks/formatting/useUserNames.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { DueDatesPreview } from './DueDatesPreview.jsx';

/** Opens the schedule's next dates and details, with the office's actions. */
export function MaintenanceScheduleRow({ schedule }) {
  const { t } = useTranslation('equipment');
  const { formatShortDate } = useFormatters();
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const template = useRow('checklistTemplate', schedule.templateId);
  const assigneeNames = useUserNames(schedule.assigneeIds);
  const title = t(`schedule.every.${schedule.intervalUnit}`, { count: schedule.intervalValue });
  const workTitle = schedule.description ? getWorkOrderTitle(schedule) : template?.name;
  const removalActions = useRemovalActions('maintenanceSchedule', schedule, {
    name: t('schedule.thisSchedule'),
    deleteMessage: t('schedule.deleteMessage'),
  });
  const formParams = { equipmentId: schedule.equipmentId, maintenanceScheduleId: schedule.id };
  const editAction = canWrite(role, 'maintenanceSchedule', 'update') && {
    icon: 'pencil-outline',
    label: t('schedule.edit'),
    onPress: () => navigation.navigate('MaintenanceScheduleForm', formParams),
  };

  function handlePress() {
    showOverlay(MenuSheet, {
      title,
      message: workTitle,
      actions: [editAction, ...removalActions],
      children: (
        <>
          <DueDatesPreview values={schedule} savedSchedule={schedule} />
          <RowGroup>
            {template && <DetailRow label={t('terms:entity.checklistTemplate')} value={template.name} />}
            {Boolean(assigneeNames) && <DetailRow label={t('terms:field.assigneeIds')} value={assigneeNames} />}
          </RowGroup>
          <CustomFieldValues entity="maintenanceSchedule" row={schedule} />
        </>
      ),
    });
  }

  return (
    <ListRow
      icon="calendar-sync-outline"
      tone={schedule.active ? undefined : 'neutral'}
      title={title}
      subtitle={joinDetails(
        schedule.active ? t('schedule.nextDue', { date: formatShortDate(schedule.nextDue) }) : t('schedule.paused'),
        workTitle,
      )}
      onPress={handlePress}
    />
  );
}
