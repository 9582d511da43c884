import { StyleSheet } from 'react-native';
import { useAppTheme } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';
import { AppText } from '../atoms/AppText.jsx';
import { Icon } from '../atoms/Icon.jsx';
import { LinkButton } from '../atoms/LinkButton.jsx';
import { Row } from '../atoms/Row.jsx';

const TONE_ICONS = { warning: 'alert-outline', error: 'alert-circle-outline', success: 'check-circle-outline' };

/** A tinted note, warning or error. `action` is an optional `{ label, onPress }`. */
export function InlineMessage({
  message,
  tone = 'info',
  icon = TONE_ICONS[tone] ?? 'information-outline',
  action,
  style,
}) {
  const { colors } = useAppTheme();
  return (
    <Row style={[styles.box, action && styles.boxWithAction, { backgroundColor: colors.tones[tone].fill }, style]}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="small" color={tone} style={styles.message} role={tone === 'error' ? 'alert' : undefined}>
        {message}
      </AppText>
      {action && <LinkButton color={tone} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.field },
  boxWithAction: { minHeight: 48 },
  message: { flex: 1 },
});
