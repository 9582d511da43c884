import { View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { StatusBarBackground } from '#components/atoms/StatusBarBackground.jsx';
import { Touchable } from '#components/atoms/Touchable.jsx';
import { useStyles } from '#hooks/useTheme.js';
import { spacing } from '#themes/layout.js';

/** The bottom tab bar, or with `isRail` the navigation rail of a tablet. */
export function MainTabBar({ state, descriptors, navigation, insets, isRail }) {
  const styles = useStyles(buildStyles);
  const barStyle = isRail ? styles.rail : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View role="tablist" style={barStyle}>
      {isRail && <StatusBarBackground />}
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} collapsable={false}>
              <Icon name={icon} size={22} color={color} />
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = (colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  rail: { width: 92, borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
  tab: { alignItems: 'center', gap: 2 },
  barTab: { flexGrow: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  railTab: { paddingTop: 14, paddingBottom: 6 },
  indicator: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  selectedIndicator: { backgroundColor: colors.primaryTint },
});
