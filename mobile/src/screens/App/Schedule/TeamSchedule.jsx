import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '#components/atoms/Column.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { SyncRefreshControl } from '#components/organisms/SyncRefreshControl.jsx';
import { useLayout } from '#hooks/useLayout.js';
import { useNow } from '#hooks/useNow.js';
import { useRows } from '#hooks/useRows.js';
import { useVisits } from '#hooks/workOrders/useSchedule.js';
import { listTeamDays } from '#repositories/schedule/schedule.js';
import { sizes, spacing } from '#themes/layout.js';
import { ScheduleFrame } from './ScheduleFrame.jsx';
import { TeamList } from './TeamList.jsx';
import { TeamTimeline } from './TeamTimeline.jsx';
import { UnscheduledList } from './UnscheduledList.jsx';
import { UnscheduledSummary } from './UnscheduledSummary.jsx';
import { useVisitActions } from './useVisitActions.js';
import { WeekControls } from './WeekControls.jsx';

/** The office's schedule: a list on a phone, and a timeline on a tablet, in landscape beside the work to book. */
export function TeamSchedule({ dateProps }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { hasNavigationRail, isSplitView } = useLayout();
  const paddingBottom = sizes.floatingButtonClearance + useSafeAreaInsets().bottom;
  const { date } = dateProps;
  const now = useNow();
  const users = useRows('user');
  const visits = useVisits();
  const days = useMemo(() => listTeamDays(users, { visits, date, now }), [users, visits, date, now]);
  const actions = useVisitActions(date, (workOrderId) => navigation.navigate('WorkOrder', { workOrderId }));
  const TeamView = hasNavigationRail ? TeamTimeline : TeamList;

  return (
    <ScheduleFrame dateProps={dateProps} visits={visits} actions={actions}>
      <View style={styles.panes}>
        <Column flex={1}>
          <ScrollView
            refreshControl={<SyncRefreshControl />}
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            <WeekControls {...dateProps} />
            {!isSplitView && <UnscheduledSummary date={date} />}
            <TeamView days={days} date={date} actions={actions} />
          </ScrollView>
        </Column>
        {isSplitView && (
          <View style={styles.sidePane}>
            <UnscheduledList
              header={<SectionHeader title={t('unscheduled.title')} style={styles.sideHeader} />}
              onBook={actions.bookVisit}
            />
          </View>
        )}
      </View>
    </ScheduleFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  sidePane: { width: 320, marginLeft: -spacing.lg },
  sideHeader: { minHeight: spacing.xxl },
});
