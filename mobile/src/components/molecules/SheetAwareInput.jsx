import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { TextInput } from 'react-native';
import { SheetContext } from '#context/contexts.js';
import { useAppTheme } from '#hooks/useTheme.js';
import { MAX_FONT_SCALE } from '#themes/typography.js';

/** A sheet moves above the keyboard only for its own kind of text input. */
export function SheetAwareInput(props) {
  const { isDark } = useAppTheme();
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  return <Input keyboardAppearance={isDark ? 'dark' : 'light'} {...props} maxFontSizeMultiplier={MAX_FONT_SCALE} />;
}
