import { addCalendarDays } from '@wrenchbook/domain/values/dates.js';
import { isOverlapping } from '@wrenchbook/domain/visits/availability.js';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { Touchable } from '#components/atoms/Touchable.jsx';
import { useScheduleFormatters } from '#hooks/formatting/useScheduleFormatters.js';
import { useStyles } from '#hooks/useTheme.js';
import { DAYS_PER_WEEK, getDayInterval, listWeekDates } from '#repositories/schedule/scheduleTimes.js';
import { radius, spacing } from '#themes/layout.js';

function DayButton({ date, isSelected, isToday, hasVisits, onPress }) {
  const { t } = useTranslation('schedule');
  const { formatWeekday, formatLongDay } = useScheduleFormatters();
  const styles = useStyles(buildStyles);
  const unselectedColor = isToday ? 'toolbarAccent' : 'onToolbar';
  const color = isSelected ? 'onAccent' : unselectedColor;
  const day = formatLongDay(date);

  return (
    <Touchable
      role="tab"
      aria-label={hasVisits ? t('dayWithVisits', { day }) : day}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {formatWeekday(date)}
      </AppText>
      <AppText variant="title" color={color} maxFontSizeMultiplier={1.3}>
        {parseISO(date).getDate()}
      </AppText>
      {hasVisits && <Icon name="circle" size={5} color={color} />}
    </Touchable>
  );
}

/** The days of the week of `date`, with a dot on those that have one of `visits`. A swipe changes the week. */
export function WeekStrip({ date, today, visits, onChange }) {
  const styles = useStyles(buildStyles);

  function createSwipe(direction, dayCount) {
    return Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => onChange(addCalendarDays(date, dayCount)));
  }

  function hasVisits(weekDate) {
    const day = getDayInterval(weekDate);
    return visits.some((visit) => isOverlapping(visit, day));
  }

  return (
    <GestureDetector
      gesture={Gesture.Race(createSwipe(Directions.LEFT, DAYS_PER_WEEK), createSwipe(Directions.RIGHT, -DAYS_PER_WEEK))}
    >
      <View role="tablist" style={styles.strip} collapsable={false}>
        {listWeekDates(date).map((weekDate) => (
          <DayButton
            key={weekDate}
            date={weekDate}
            isSelected={weekDate === date}
            isToday={weekDate === today}
            hasVisits={hasVisits(weekDate)}
            onPress={() => onChange(weekDate)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const buildStyles = (colors) => ({
  strip: { flexDirection: 'row', justifyContent: 'center' },
  day: {
    flex: 1,
    minWidth: 44,
    minHeight: 54,
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderRadius: radius.card,
  },
  selectedDay: { backgroundColor: colors.accent },
});
