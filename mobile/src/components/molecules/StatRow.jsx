import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '#themes/layout.js';
import { AppText } from '../atoms/AppText.jsx';

/**
 * Figures side by side, or in two rows of equal columns when they do not fit in one.
 * `stats` is `[{ value, label, color }]`, where falsy items are skipped.
 */
export function StatRow({ stats }) {
  const { width: windowWidth } = useWindowDimensions();
  const [wrappedWindowWidth, setWrappedWindowWidth] = useState(null);
  const visibleStats = stats.filter(Boolean);
  const columnCount = Math.ceil(visibleStats.length / 2);
  const columnStyle = windowWidth === wrappedWindowWidth && {
    flexGrow: 0,
    minWidth: `${Math.floor(100 / columnCount)}%`,
  };

  function handleStatLayout({ nativeEvent }) {
    if (nativeEvent.layout.y > 0) setWrappedWindowWidth(windowWidth);
  }

  return (
    <View style={styles.row}>
      {visibleStats.map(({ value, label, color }, index) => (
        <View
          key={index}
          style={[styles.stat, columnStyle]}
          onLayout={handleStatLayout}
          accessible
          aria-label={`${label} ${value}`}
        >
          <AppText variant="title" color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

// Padding separates the columns, because a column gap would not count toward their percentage widths.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginRight: -spacing.sm },
  stat: { flexGrow: 1, paddingRight: spacing.sm },
});
