import { set } from 'date-fns/set';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { Row } from '../../atoms/Row.jsx';
import { DatePickerSheet } from '../../organisms/DatePickerSheet.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { PickerField } from './PickerField.jsx';

function combineDayAndTime(day, time) {
  return set(day, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 }).toISOString();
}

/** An ISO instant, edited as a day and a time in the device's time zone. */
export function DateTimeField({ label, hint, error, value, onChange }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const showOverlay = useOverlay();

  async function handlePress(mode) {
    const initialDate = new Date(value);
    const date = await showOverlay(DatePickerSheet, { title: label, mode, initialDate });
    if (date) onChange(mode === 'date' ? combineDayAndTime(date, initialDate) : combineDayAndTime(initialDate, date));
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row>
        <PickerField
          aria-label={t('form.dateOf', { label })}
          text={formatDay(value)}
          icon="calendar-blank-outline"
          onPress={() => handlePress('date')}
          style={styles.half}
        />
        <PickerField
          aria-label={t('form.timeOf', { label })}
          text={formatTime(value)}
          icon="clock-outline"
          onPress={() => handlePress('time')}
          style={styles.half}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
