import { addCalendarDays, toCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '#components/atoms/Chip.jsx';
import { IconButton } from '#components/atoms/IconButton.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { DatePickerSheet } from '#components/organisms/DatePickerSheet.jsx';
import { useScheduleFormatters } from '#hooks/formatting/useScheduleFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { DAYS_PER_WEEK } from '#repositories/schedule/scheduleTimes.js';
import { spacing } from '#themes/layout.js';

/** Leads to the previous week, the next week, any date and back to today. */
export function WeekControls({ date, today, onChange }) {
  const { t } = useTranslation('schedule');
  const { formatMonth } = useScheduleFormatters();
  const showOverlay = useOverlay();

  async function handlePickDate() {
    const pickedDate = await showOverlay(DatePickerSheet, {
      title: t('goToDate'),
      mode: 'date',
      initialDate: parseISO(date),
    });
    if (pickedDate) onChange(toCalendarDate(pickedDate));
  }

  return (
    <View style={styles.bar}>
      <Row isWrapping style={styles.chips}>
        <Chip
          icon="calendar-month-outline"
          label={formatMonth(date)}
          accessibilityHint={t('goToDate')}
          onPress={handlePickDate}
        />
        {date !== today && <Chip label={t('common:today')} onPress={() => onChange(today)} />}
      </Row>
      <IconButton
        icon="chevron-left"
        label={t('previousWeek')}
        onPress={() => onChange(addCalendarDays(date, -DAYS_PER_WEEK))}
      />
      <IconButton
        icon="chevron-right"
        label={t('nextWeek')}
        onPress={() => onChange(addCalendarDays(date, DAYS_PER_WEEK))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginVertical: -spacing.sm, marginRight: -spacing.sm },
  chips: { flex: 1 },
});
