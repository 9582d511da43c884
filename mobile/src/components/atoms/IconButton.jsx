import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes } from '#themes/layout.js';
import { CountBadge } from './CountBadge.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

export function IconButton({ icon, label, color = 'primary', isTinted, count, disabled, ...props }) {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, isTinted && styles.tinted, disabled && styles.disabled]}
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
  disabled: { opacity: 0.35 },
  count: { position: 'absolute', top: 4, right: 4 },
});
