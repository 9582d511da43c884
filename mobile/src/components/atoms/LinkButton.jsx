import { StyleSheet } from 'react-native';
import { sizes, spacing } from '#themes/layout.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** A text action inside a line of text. Negative margins keep its full touch target from making the line taller. */
export function LinkButton({ label, color = 'primary', ...props }) {
  return (
    <Touchable style={styles.button} {...props}>
      <AppText weight="semibold" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    marginHorizontal: -spacing.md,
    marginVertical: -14,
  },
  label: { fontSize: 14, lineHeight: 20 },
});
