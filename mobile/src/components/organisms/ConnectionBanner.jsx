import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '#hooks/useSyncStatus.js';
import { useAppTheme } from '#hooks/useTheme.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { spacing } from '#themes/layout.js';
import { AppText } from '../atoms/AppText.jsx';
import { Icon } from '../atoms/Icon.jsx';
import { Touchable } from '../atoms/Touchable.jsx';

/** Shows that the phone is offline or that saved work needs attention, and leads to the sync status. */
export function ConnectionBanner() {
  const { t } = useTranslation('sync');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { state, tone, icon, label, pendingCount } = useSyncStatus();
  if (state === 'synced' || state === 'sending') return null;

  const text = joinDetails(
    label,
    state !== 'rejected' && pendingCount > 0 && t('savedOnPhone', { count: pendingCount }),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('SyncStatus')}
      hitSlop={6}
      style={[styles.banner, { backgroundColor: colors.tones[tone].fill }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="label" color={tone} style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={18} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});
