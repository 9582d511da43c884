import { StyleSheet } from 'react-native';
import { useAppTheme } from '#hooks/useTheme.js';
import { radius } from '#themes/layout.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Row.jsx';

/** `tone` is new, info, warning, hold, success, error or neutral. */
export function Badge({ label, tone = 'neutral', icon, style }) {
  const { colors } = useAppTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors.tones[tone].fill }, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="caption" weight="medium" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.pill } });
