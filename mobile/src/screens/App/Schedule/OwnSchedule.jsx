import { isEmployee } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useListSelection } from '#hooks/routing/useListSelection.js';
import { useNow } from '#hooks/useNow.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { useVisits } from '#hooks/workOrders/useSchedule.js';
import { buildTechnicianDay, listTeamDays } from '#repositories/schedule/schedule.js';
import { WorkOrderSplitView } from '../WorkOrders/list/WorkOrderSplitView.jsx';
import { DayAgenda } from './DayAgenda.jsx';
import { ScheduleFrame } from './ScheduleFrame.jsx';
import { TechnicianRow } from './TechnicianRow.jsx';
import { UnscheduledSummary } from './UnscheduledSummary.jsx';
import { useVisitActions } from './useVisitActions.js';
import { VisitRow } from './VisitRow.jsx';
import { WeekControls } from './WeekControls.jsx';

/**
 * The day of a technician or subcontractor. Their device holds only their own work orders, so it can list a
 * technician's colleagues on those, but cannot tell when they are free.
 */
export function OwnSchedule({ dateProps }) {
  const { t } = useTranslation('schedule');
  const { date } = dateProps;
  const user = useCurrentUser();
  const users = useRows('user');
  const schedule = { visits: useVisits(), date, now: useNow() };
  const { selectedId, openRow } = useListSelection('WorkOrder', 'workOrder');
  const actions = useVisitActions(date, openRow);
  const day = buildTechnicianDay(user, schedule);
  const colleagueDays = isEmployee(user.role)
    ? listTeamDays(
        users.filter(({ id }) => id !== user.id),
        schedule,
      )
    : [];

  return (
    <WorkOrderSplitView selectedId={selectedId}>
      <ScheduleFrame
        dateProps={dateProps}
        visits={schedule.visits.filter((visit) => visit.technicianId === user.id)}
        actions={actions}
      >
        <ScrollContent isRefreshable hasFloatingButton={actions.canBook}>
          <WeekControls {...dateProps} />
          {day.visits.length > 0 ? (
            <RowGroup>
              <View>
                <TechnicianRow day={day} />
                <DayAgenda day={day} date={date} actions={actions} />
              </View>
            </RowGroup>
          ) : (
            <EmptyState icon="calendar-blank-outline" title={t('empty.title')} message={t('empty.message')} />
          )}
          {actions.canBook && <UnscheduledSummary date={date} />}
          <Section title={t('colleagues')}>
            {colleagueDays.flatMap(({ technician, visits }) =>
              visits.map((visit) => (
                <VisitRow key={visit.id} visit={visit} date={date} technicianName={technician.name} actions={actions} />
              )),
            )}
          </Section>
        </ScrollContent>
      </ScheduleFrame>
    </WorkOrderSplitView>
  );
}
