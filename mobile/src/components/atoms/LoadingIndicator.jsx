import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '#hooks/useTheme.js';
import { resolveColor } from '#themes/resolveColor.js';

export function LoadingIndicator({ color = 'primary', style }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return <ActivityIndicator color={resolveColor(colors, color)} style={style} aria-label={t('loading')} />;
}
