import { View } from 'react-native';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';
import { Icon } from '../../atoms/Icon.jsx';

/** An icon in the top corner of a tile, legible on any photo. */
export function TileIcon({ icon }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.circle}>
      <Icon name={icon} size={16} color="onToolbar" />
    </View>
  );
}

const buildStyles = (colors) => ({
  circle: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: `${colors.backdrop}B3`,
  },
});
