import { LIGHT_COLORS } from '@wrenchbook/domain/branding/colorTokens.js';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useCompany } from '#hooks/useRows.js';
import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes, spacing } from '#themes/layout.js';
import { Avatar } from '../atoms/Avatar.jsx';
import { AttachmentImage } from './attachments/AttachmentImage.jsx';

/** The company's logo from an unsaved `file` or from its `attachment`; without either, the company's initials. */
export function CompanyLogo({ file, attachment }) {
  const { t } = useTranslation('settings');
  const styles = useStyles(buildStyles);
  const { name } = useCompany();
  const label = t('branding.logoOf', { name });

  if (!file && !attachment) return <Avatar name={name} size={sizes.touchTarget} />;
  return (
    <View style={styles.tile}>
      {file ? (
        <Image
          source={{ uri: file.uri }}
          accessibilityLabel={label}
          cachePolicy="none"
          contentFit="contain"
          style={styles.image}
        />
      ) : (
        <AttachmentImage attachment={attachment} label={label} size="full" contentFit="contain" style={styles.image} />
      )}
    </View>
  );
}

const buildStyles = (colors) => ({
  tile: {
    width: 1.5 * sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    // A dark logo with a transparent background needs a light tile in the dark theme too.
    backgroundColor: LIGHT_COLORS.surface,
  },
  image: { flex: 1 },
});
