import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };

/** `mode` is date or time, and `value` a Date. */
function Picker({ mode, value, locale, isDark, accentColor, onChange, onDismiss }) {
  const iosProps = { display: IOS_DISPLAYS[mode], locale, accentColor, themeVariant: isDark ? 'dark' : 'light' };
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      onValueChange={(event, date) => onChange(date)}
      {...(Platform.OS === 'ios' ? iosProps : { onDismiss })}
    />
  );
}

/** Android's picker is a dialog of its own; the one of iOS is a view that needs a sheet around it. */
export const deviceDatePicker = { Picker, isDialog: Platform.OS === 'android' };
