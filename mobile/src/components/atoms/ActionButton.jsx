import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes, spacing } from '#themes/layout.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { LoadingIndicator } from './LoadingIndicator.jsx';
import { Touchable } from './Touchable.jsx';

const TEXT_COLORS = { accent: 'onAccent', primary: 'onPrimary', outlined: 'primary', text: 'primary', danger: 'error' };

/** `variant` is accent (the one gold next step of a screen), primary, outlined, text or danger. */
export function ActionButton({ label, icon, variant = 'accent', isLoading, disabled, style, ...props }) {
  const styles = useStyles(buildStyles);
  const color = disabled ? 'textSecondary' : TEXT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...props}
    >
      {isLoading ? <LoadingIndicator color={color} /> : icon && <Icon name={icon} size={22} color={color} />}
      <AppText weight="semibold" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const buildStyles = (colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { fontSize: 16, flexShrink: 1 },
  accent: { backgroundColor: colors.accent },
  primary: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: `${colors.outline}99`, backgroundColor: colors.surface },
  text: { minHeight: sizes.touchTarget },
  danger: { backgroundColor: colors.tones.error.fill },
  disabled: { backgroundColor: colors.tones.neutral.fill, borderWidth: 0 },
});
