import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { StyleSheet, View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useScheduleFormatters } from '#hooks/formatting/useScheduleFormatters.js';
import { getTimelineInterval } from '#repositories/schedule/scheduleTimes.js';
import { spacing } from '#themes/layout.js';
import { NAME_COLUMN_WIDTH, TimelineRow } from './TimelineRow.jsx';

const MAX_HOUR_LABEL_COUNT = 10;

/** The team's day on a tablet: one row per technician, under a line of hours. */
export function TeamTimeline({ days, date, actions }) {
  const { formatShortTime } = useScheduleFormatters();
  const timeline = getTimelineInterval(
    date,
    days.flatMap((day) => day.visits),
  );
  const hours = eachHourOfInterval({ start: timeline.startsAt, end: timeline.endsAt }).slice(0, -1);
  const labelStep = Math.ceil(hours.length / MAX_HOUR_LABEL_COUNT);

  function renderHour(hour, index) {
    if (index % labelStep !== 0) return null;
    return (
      <Column key={index} flex={Math.min(labelStep, hours.length - index)}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {formatShortTime(hour)}
        </AppText>
      </Column>
    );
  }

  return (
    <RowGroup>
      <View style={styles.hours} aria-hidden>
        {hours.map(renderHour)}
      </View>
      {days.map((day) => (
        <TimelineRow key={day.technician.id} day={day} timeline={timeline} actions={actions} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', paddingLeft: NAME_COLUMN_WIDTH, paddingVertical: spacing.md },
});
