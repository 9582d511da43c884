import PickerSelect from 'react-native-picker-select';

// Without this the picker does not open on the new architecture of iOS.
const PICKER_STYLE = { inputIOSContainer: { pointerEvents: 'none' } };

/** Opens the platform's picker when `children` is pressed. `emptyLabel` adds a choice whose value is null. */
export function DeviceChoicePicker({ label, options, value, onChange, emptyLabel, doneLabel, isDark, children }) {
  const accessibilityValue = { text: options.find((option) => option.value === value)?.label };
  return (
    <PickerSelect
      items={options}
      value={value}
      placeholder={emptyLabel ? { label: emptyLabel, value: null } : {}}
      // The native pickers report values as strings, so the choice is looked up by its index.
      onValueChange={(nativeValue, index) => onChange(options[emptyLabel ? index - 1 : index]?.value ?? null)}
      doneText={doneLabel}
      darkTheme={isDark}
      style={PICKER_STYLE}
      useNativeAndroidPickerStyle={false}
      fixAndroidTouchableBug
      touchableWrapperProps={{ accessibilityRole: 'combobox', accessibilityLabel: label, accessibilityValue }}
      pickerProps={{ accessibilityLabel: label, prompt: label }}
    >
      {children}
    </PickerSelect>
  );
}
