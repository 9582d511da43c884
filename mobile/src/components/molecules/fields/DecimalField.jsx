import { Platform } from 'react-native';
import { useDecimalInput } from '#hooks/forms/useDecimalInput.js';
import { TextField } from './TextField.jsx';

// The decimal pad of iOS has no minus sign.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function DecimalField({ value, onChange, isSigned = false, ...fieldProps }) {
  const decimalInput = useDecimalInput(value, onChange);
  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD : 'decimal-pad'}
      selectTextOnFocus
      {...decimalInput}
      {...fieldProps}
    />
  );
}
