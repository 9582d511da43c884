import { View } from 'react-native';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { AppText } from '../atoms/AppText.jsx';
import { Icon } from '../atoms/Icon.jsx';

/** Says why there is nothing to show and what to do next. `action` holds the props of an optional button. */
export function EmptyState({ icon, title, message, action, children }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={44} color="primary" />
      </View>
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {action && <ActionButton {...action} />}
        {children}
      </View>
    </View>
  );
}

const buildStyles = (colors) => ({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 44,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  message: { maxWidth: 290 },
  actions: { width: '100%', maxWidth: 360, gap: spacing.sm, marginTop: spacing.lg },
});
