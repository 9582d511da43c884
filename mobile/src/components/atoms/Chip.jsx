import { useStyles } from '#hooks/useTheme.js';
import { radius } from '#themes/layout.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Row.jsx';
import { Touchable } from './Touchable.jsx';

export function Chip({ label, icon, isSelected = false, ...props }) {
  const styles = useStyles(buildStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable aria-selected={isSelected} style={styles.touchTarget} {...props}>
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText weight="medium" color={color} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const buildStyles = (colors) => ({
  touchTarget: { paddingVertical: 6, maxWidth: '100%' },
  chip: {
    minHeight: 36,
    minWidth: 48,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: `${colors.outline}66`,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { fontSize: 14, flexShrink: 1, minWidth: 0 },
});
