import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '#hooks/useTheme.js';
import { sizes, spacing } from '#themes/layout.js';
import { AppText } from '../atoms/AppText.jsx';
import { IconButton } from '../atoms/IconButton.jsx';

/**
 * The navy toolbar. `actions` is `[{ icon, label, onPress, count }]`, where falsy items are skipped.
 * `onBack` shows an arrow and `onClose` a cross. `children`, such as a search bar, go below the title.
 */
export function AppBar({ title, subtitle, onBack, onClose, actions = [], children }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const hasNavigationButton = Boolean(onBack || onClose);

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {onBack && <IconButton icon="arrow-left" label={t('back')} color="onToolbar" onPress={onBack} />}
        {onClose && <IconButton icon="close" label={t('close')} color="onToolbar" onPress={onClose} />}
        <View style={[styles.titles, !hasNavigationButton && styles.leadingTitles]}>
          <AppText
            role="heading"
            variant={subtitle || hasNavigationButton ? 'title' : 'headline'}
            color="onToolbar"
            numberOfLines={1}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="small" color="onToolbarSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.icon} color="onToolbar" {...action} />
        ))}
      </View>
      {Boolean(children) && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const buildStyles = (colors) => ({
  bar: { backgroundColor: colors.toolbar },
  row: { minHeight: sizes.toolbar, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  titles: { flex: 1, padding: spacing.xs },
  leadingTitles: { paddingLeft: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
