import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { StatusBarBackground } from '#components/atoms/StatusBarBackground.jsx';
import { AppBar } from '#components/molecules/AppBar.jsx';
import { useAppTheme, useStyles } from '#hooks/useTheme.js';
import { spacing } from '#themes/layout.js';

// Keeps the button below the focused field above the keyboard too.
const KEYBOARD_OFFSET = 110;

function BrandHeader() {
  const { t } = useTranslation('auth');
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.header}>
      <View style={[styles.column, styles.brand]}>
        <View style={styles.logo}>
          <Icon name="wrench" size={34} color="toolbar" />
        </View>
        <AppText variant="display" color="onToolbar">
          {t('common:appName')}
        </AppText>
        <AppText color="onToolbarSecondary">{t('tagline')}</AppText>
      </View>
    </View>
  );
}

/** The frame of the sign-in screens. With `onBack` it has a toolbar; otherwise the brand header. */
export function AuthLayout({ title, message, onBack, footer, children }) {
  const styles = useStyles(buildStyles);
  const { colors, isDark } = useAppTheme();
  const insets = useSafeAreaInsets();
  // The dark surface is too close to the toolbar's color to set the header apart.
  const backgroundColor = isDark ? colors.background : colors.surface;

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      {onBack ? <AppBar title={title} onBack={onBack} /> : <StatusBarBackground />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {!onBack && <BrandHeader />}
        <Column gap="lg" style={[styles.column, styles.form]}>
          {!onBack && (
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
          )}
          {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
          {children}
        </Column>
        <View style={[styles.column, { paddingBottom: insets.bottom }]}>{footer}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const buildStyles = (colors) => ({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  header: { backgroundColor: colors.toolbar },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: spacing.xl },
  brand: { paddingTop: 56, paddingBottom: 36 },
  logo: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: 14,
    backgroundColor: colors.accent,
  },
  form: { flexGrow: 1, paddingVertical: spacing.xl },
});
