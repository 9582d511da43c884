import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '#hooks/useLayout.js';
import { useStyles } from '#hooks/useTheme.js';
import { readableWidth, sizes, spacing } from '#themes/layout.js';
import { ActionButton } from '../atoms/ActionButton.jsx';

export const ACTION_BAR_HEIGHT = sizes.button + 2 * spacing.md;
// Below this window width, divided by the font scale, two buttons with icons would break their labels mid-word.
const MIN_WIDTH_FOR_TWO_ICONS = 300;

/** The buttons pinned to the bottom of a screen. Both actions hold ActionButton props, and either may be omitted. */
export function ActionBar({ primaryAction, secondaryAction, isInSheet = false }) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { hasNavigationRail } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = !(primaryAction && secondaryAction) || width / fontScale >= MIN_WIDTH_FOR_TWO_ICONS;
  const mainStyle = hasNavigationRail && !isInSheet ? styles.tabletButton : styles.phoneButton;

  return (
    <View style={[styles.bar, !isInSheet && styles.border, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.buttons}>
        {secondaryAction && (
          <ActionButton
            variant="outlined"
            style={primaryAction ? styles.secondary : mainStyle}
            {...secondaryAction}
            icon={hasIcons && secondaryAction.icon}
          />
        )}
        {primaryAction && <ActionButton style={mainStyle} {...primaryAction} icon={hasIcons && primaryAction.icon} />}
      </View>
    </View>
  );
}

const buildStyles = (colors) => ({
  bar: { paddingTop: spacing.md, backgroundColor: colors.surface },
  border: { borderTopWidth: 1, borderTopColor: colors.border },
  buttons: {
    ...readableWidth,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  secondary: { maxWidth: '48%' },
  phoneButton: { flex: 1 },
  tabletButton: { minWidth: 168 },
});
