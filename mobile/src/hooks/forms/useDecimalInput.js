import { getLocales } from 'expo-localization';

/** Shows a decimal with the mark that the device's keypad has, and reports what is typed with a point. */
export function useDecimalInput(value, onChange) {
  const text = String(value ?? '');
  if (getLocales()[0].decimalSeparator !== ',') return { value: text, onChange };

  // Text with both marks, such as a pasted 1.234,50, is left for the domain to parse.
  const swapMark = (input, from, to) => (input.includes(to) ? input : input.replace(from, to));
  return { value: swapMark(text, '.', ','), onChange: (typedText) => onChange(swapMark(typedText, ',', '.')) };
}
