import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttachmentCache, useAttachmentUri } from '#hooks/useAttachmentCache.js';
import { Icon } from '../../atoms/Icon.jsx';

/**
 * The picture of `attachment`, which stays readable offline once shown. `size` is thumbnail or full; until the full
 * size arrives, a stored thumbnail takes its place. Other props go to the image.
 */
export function AttachmentImage({ attachment, size = 'thumbnail', label, style, ...imageProps }) {
  const { t } = useTranslation('attachments');
  const cache = useAttachmentCache();
  const { uri, hasFailed } = useAttachmentUri(attachment, size);
  const shownUri = uri ?? cache.findUri(attachment, 'thumbnail');

  return (
    <View accessible role="img" aria-label={label ?? t('photo')} style={[styles.frame, style]}>
      {shownUri ? (
        // The library's disk cache would outlive a sign-out.
        <Image source={{ uri: shownUri }} cachePolicy="memory" style={StyleSheet.absoluteFill} {...imageProps} />
      ) : (
        <Icon name={hasFailed ? 'cloud-off-outline' : 'image-outline'} size={28} color="outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
