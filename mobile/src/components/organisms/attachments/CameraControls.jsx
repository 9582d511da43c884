import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes, spacing } from '#themes/layout.js';
import { ActionButton } from '../../atoms/ActionButton.jsx';
import { CountBadge } from '../../atoms/CountBadge.jsx';
import { Row } from '../../atoms/Row.jsx';
import { Touchable } from '../../atoms/Touchable.jsx';

/** The shutter, between the last of `photoFiles` and the Done button. */
export function CameraControls({ photoFiles, isBusy, onShutter, onDone }) {
  const { t } = useTranslation('attachments');
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const count = photoFiles.length;

  return (
    <Row style={[styles.bar, { paddingBottom: insets.bottom + spacing.lg }]}>
      <View style={styles.leading}>
        {count > 0 && (
          <View accessible role="img" aria-label={t('camera.taken', { count })} aria-live="polite">
            <Image source={{ uri: photoFiles.at(-1).uri }} cachePolicy="none" style={styles.lastPhoto} />
            <CountBadge count={count} style={styles.count} />
          </View>
        )}
      </View>
      <Touchable aria-label={t('camera.shutter')} disabled={isBusy} onPress={onShutter} style={styles.shutter}>
        <View style={[styles.shutterCenter, isBusy && styles.busy]} />
      </Touchable>
      <View style={styles.trailing}>
        {count > 0 && <ActionButton label={t('common:done')} disabled={isBusy} onPress={onDone} />}
      </View>
    </Row>
  );
}

const buildStyles = (colors) => ({
  bar: { padding: spacing.lg, backgroundColor: colors.backdrop },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  lastPhoto: { width: sizes.button, height: sizes.button, borderRadius: radius.field },
  count: { position: 'absolute', top: -6, right: -6 },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onToolbar,
    borderRadius: radius.pill,
  },
  shutterCenter: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.onToolbar },
  busy: { opacity: 0.35 },
});
