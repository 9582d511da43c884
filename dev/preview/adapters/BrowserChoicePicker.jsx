import { View } from 'react-native';

/** An invisible select element over the field. */
export function BrowserChoicePicker({ label, options, value, onChange, emptyLabel, children }) {
  const choices = emptyLabel ? [{ label: emptyLabel, value: null }, ...options] : options;
  return (
    <View>
      {children}
      <select
        aria-label={label}
        value={choices.findIndex((choice) => choice.value === value)}
        onChange={({ target }) => onChange(choices[target.value].value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0 }}
      >
        {choices.map((choice, index) => (
          <option key={choice.label} value={index}>
            {choice.label}
          </option>
        ))}
      </select>
    </View>
  );
}
