import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOverlay } from '#hooks/useOverlay.js';
import { Touchable } from '../../atoms/Touchable.jsx';
import { FieldFrame } from '../../molecules/fields/FieldFrame.jsx';
import { ConfirmSheet } from '../ConfirmSheet.jsx';
import { PhotoGrid } from './PhotoGrid.jsx';
import { TileIcon } from './TileIcon.jsx';
import { usePhotoSources } from './usePhotoSources.js';

/**
 * Collects photos for a row that is not saved yet. `value` is an array of files for `useAddFiles`.
 * `onBusyChange(isBusy)` reports whether chosen photos are still missing from `value`.
 */
export function PhotosField({ value, onChange, onBusyChange, ...frameProps }) {
  const { t } = useTranslation('attachments');
  const showOverlay = useOverlay();
  const { choosePhotos } = usePhotoSources();

  async function handleAdd() {
    onBusyChange(true);
    try {
      onChange([...value, ...(await choosePhotos(() => true))]);
    } finally {
      onBusyChange(false);
    }
  }

  async function handleRemove(file) {
    const texts = { title: t('removePhotoTitle'), confirmLabel: t('common:remove') };
    if (await showOverlay(ConfirmSheet, { ...texts, isDestructive: true })) {
      onChange(value.filter((other) => other !== file));
    }
  }

  return (
    <FieldFrame {...frameProps}>
      <PhotoGrid onAdd={handleAdd}>
        {value.map((file, index) => (
          <Touchable
            key={file.uri}
            aria-label={t('removePhoto', { number: index + 1 })}
            onPress={() => handleRemove(file)}
            style={StyleSheet.absoluteFill}
          >
            <Image source={{ uri: file.uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
            <TileIcon icon="close" />
          </Touchable>
        ))}
      </PhotoGrid>
    </FieldFrame>
  );
}
