import { serializeQuantity } from '@wrenchbook/domain/values/decimals.js';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { parseTypedQuantity } from '#hooks/forms/parseTypedQuantity.js';
import { useDecimalInput } from '#hooks/forms/useDecimalInput.js';
import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes } from '#themes/layout.js';
import { fontFamilies } from '#themes/typography.js';
import { IconButton } from '../atoms/IconButton.jsx';
import { SheetAwareInput } from './SheetAwareInput.jsx';

/** A quantity with minus and plus buttons. `value` is text, which may be an unfinished number while the user types. */
export function Stepper({ label, value, onChange, max, hasError = false }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { fontScale } = useWindowDimensions();
  const decimalInput = useDecimalInput(value, onChange);
  const current = parseTypedQuantity(String(value ?? ''));
  const [lengthAtFocus, setLengthAtFocus] = useState(null);
  // Android selects all text at a focused input's first layout change, so the width must not change during typing.
  const isWide = (lengthAtFocus ?? decimalInput.value.length) * fontScale > 4;

  function handleStep(difference) {
    const next = current.plus(difference);
    Haptics.selectionAsync();
    if (next.lt(0)) onChange('0');
    else onChange(serializeQuantity(max !== undefined && next.gt(max) ? max : next));
  }

  return (
    <View style={[styles.stepper, hasError && styles.invalid]}>
      <IconButton
        icon="minus"
        label={t('decrease', { label })}
        disabled={current.lte(0)}
        onPress={() => handleStep(-1)}
      />
      <SheetAwareInput
        aria-label={label}
        value={decimalInput.value}
        onChangeText={decimalInput.onChange}
        keyboardType="decimal-pad"
        selectTextOnFocus
        maxLength={12}
        onFocus={() => setLengthAtFocus(decimalInput.value.length)}
        onBlur={() => setLengthAtFocus(null)}
        style={[styles.input, isWide && styles.wideInput]}
      />
      <IconButton
        icon="plus"
        label={t('increase', { label })}
        disabled={max !== undefined && current.gte(max)}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const buildStyles = (colors) => ({
  stepper: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: `${colors.outline}99`,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.tones.error.text },
  input: {
    width: 48,
    height: sizes.touchTarget,
    marginHorizontal: -8,
    padding: 0,
    zIndex: 1,
    textAlign: 'center',
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    color: colors.text,
  },
  wideInput: { width: 80 },
});
