import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes, spacing } from '#themes/layout.js';
import { CountBadge } from './CountBadge.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** `isRowEnd` aligns the icon, instead of its touch target, with the end of a card's row. */
export function IconButton({ icon, label, color = 'primary', isTinted, isRowEnd, count, disabled, ...props }) {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, isTinted && styles.tinted, isRowEnd && styles.rowEnd, disabled && styles.disabled]}
      {...props}
    >
      <Icon name={icon} color={color} />
      {count > 0 && <CountBadge count={count} style={styles.count} />}
    </Touchable>
  );
}

const buildStyles = (colors) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  tinted: { backgroundColor: colors.primaryTint, borderRadius: radius.card },
  rowEnd: { marginRight: -spacing.md },
  disabled: { opacity: 0.35 },
  count: { position: 'absolute', top: 4, right: 4 },
});
