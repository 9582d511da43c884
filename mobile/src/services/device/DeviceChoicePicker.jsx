import PickerSelect from 'react-native-picker-select';

// Without this the picker does not open on the new architecture of iOS.
const PICKER_STYLE = { inputIOSContainer: { pointerEvents: 'none' } };

/** Opens the platform's picker when `children` is pressed. `emptyLabel` adds a choice whose value is null. */
export function DeviceChoicePicker({ label, options, value, onChange, emptyLabel, doneLabel, isDark, children }) {
  const selectedOption = options.find((option) => option.value === value);
  const accessibilityValue = { text: selectedOption?.label };

  // The native pickers report values as strings, so the choice is looked up by its index.
  function handleValueChange(nativeValue, index) {
    const option = options[emptyLabel ? index - 1 : index];
    // The library also reports changes of its own props, which are not the user's edits.
    if (option !== selectedOption) onChange(option?.value ?? null);
  }

  return (
    <PickerSelect
      items={options}
      value={value}
      placeholder={emptyLabel ? { label: emptyLabel, value: null } : {}}
      onValueChange={handleValueChange}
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
