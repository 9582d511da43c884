import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes, spacing } from '#themes/layout.js';
import { AppText } from '../../atoms/AppText.jsx';
import { Icon } from '../../atoms/Icon.jsx';
import { Row } from '../../atoms/Row.jsx';

/** Looks like a text input, for a value that is picked. Without an `icon` it leaves room for a button. */
export function FieldBox({ text, placeholder, icon, hasError, disabled }) {
  const styles = useStyles(buildStyles);
  return (
    <Row style={[styles.box, !icon && styles.withButton, hasError && styles.invalid, disabled && styles.disabled]}>
      <AppText color={text && !disabled ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.text}>
        {text || placeholder}
      </AppText>
      {icon && !disabled && <Icon name={icon} size={22} />}
    </Row>
  );
}

const buildStyles = (colors) => ({
  box: {
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  withButton: { paddingRight: sizes.touchTarget },
  invalid: { borderWidth: 2, borderColor: colors.tones.error.text },
  disabled: { borderColor: colors.border, backgroundColor: colors.tones.neutral.fill },
  text: { flex: 1, fontSize: 16 },
});
