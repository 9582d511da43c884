import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { IconTile } from '#components/atoms/IconTile.jsx';
import { ProgressBar } from '#components/atoms/ProgressBar.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { AppThemeContext } from '#context/contexts.js';
import { useCompany } from '#hooks/useRows.js';
import { useAppTheme, useStyles } from '#hooks/useTheme.js';
import { createTheme } from '#themes/createTheme.js';
import { radius, spacing } from '#themes/layout.js';

function SampleScreen() {
  const { t } = useTranslation('settings');
  const styles = useStyles(buildStyles);
  const company = useCompany();
  return (
    <View accessible role="img" aria-label={t('branding.preview')} style={styles.frame}>
      <Row style={styles.toolbar}>
        <AppText variant="title" color="onToolbar" numberOfLines={1} style={styles.title}>
          {company.name}
        </AppText>
        <Icon name="bell-badge-outline" color="toolbarAccent" />
      </Row>
      <Column gap="md" style={styles.content}>
        <Row gap="md">
          <IconTile icon="clipboard-text-outline" />
          <Column gap="xs" flex={1}>
            <AppText weight="medium" color="primary">
              {t('branding.sampleText')}
            </AppText>
            <ProgressBar segments={[{ fraction: 0.6 }]} />
          </Column>
        </Row>
        <View style={styles.button}>
          <AppText weight="semibold" color="onAccent" align="center">
            {t('branding.sampleButton')}
          </AppText>
        </View>
      </Column>
    </View>
  );
}

/** A sample screen in the theme that `primaryColor` and `accentColor` would give the app. */
export function BrandingPreview({ primaryColor, accentColor }) {
  const { isDark } = useAppTheme();
  const theme = useMemo(
    () => createTheme({ primaryColor, accentColor }, isDark ? 'dark' : 'light'),
    [primaryColor, accentColor, isDark],
  );
  return (
    <AppThemeContext value={theme}>
      <SampleScreen />
    </AppThemeContext>
  );
}

const buildStyles = (colors) => ({
  frame: { borderRadius: radius.card, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, backgroundColor: colors.toolbar },
  title: { flex: 1 },
  content: { padding: spacing.lg, backgroundColor: colors.surface },
  button: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.accent },
});
