import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function Picker({ mode, value, isDark, onChange }) {
  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={({ target }) => target.value && onChange(parse(target.value, INPUT_FORMATS[mode], value))}
      style={{ padding: 12, fontSize: 20, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}

export const browserDatePicker = { Picker, isDialog: false };
