import { View } from 'react-native';
import { useStyles } from '#hooks/useTheme.js';
import { radius } from '#themes/layout.js';
import { AppText } from './AppText.jsx';

function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, size = 28 }) {
  const styles = useStyles(buildStyles);
  const textStyle = { fontSize: size * 0.4, lineHeight: size * 0.6 };
  return (
    <View style={[styles.avatar, { width: size, height: size }]} aria-hidden>
      <AppText weight="semibold" color="primary" style={textStyle} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const buildStyles = (colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
});
