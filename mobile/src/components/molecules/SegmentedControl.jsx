import { View } from 'react-native';
import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes, spacing } from '#themes/layout.js';
import { AppText } from '../atoms/AppText.jsx';
import { Touchable } from '../atoms/Touchable.jsx';

/** Switches between a few views. `options` is `[{ value, label }]`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles(buildStyles);
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                weight="medium"
                color={isSelected ? 'onPrimary' : 'neutral'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = (colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.tones.neutral.fill,
  },
  touchTarget: { flexGrow: 1, flexShrink: 1, height: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
});
