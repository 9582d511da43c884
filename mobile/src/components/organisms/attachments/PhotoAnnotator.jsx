import { Skia } from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useAttachmentCache } from '#hooks/useAttachmentCache.js';
import { useAdapters } from '#hooks/useEnvironment.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useToast } from '#hooks/useToast.js';
import { LoadingIndicator } from '../../atoms/LoadingIndicator.jsx';
import { ActionBar } from '../../molecules/ActionBar.jsx';
import { ErrorState } from '../../molecules/ErrorState.jsx';
import { DiscardSheet } from '../DiscardSheet.jsx';
import { encodeAnnotatedPhoto } from '../drawing/encodeDrawing.js';
import { PEN_COLORS, PenPalette } from '../drawing/PenPalette.jsx';
import { StrokeCanvas } from '../drawing/StrokeCanvas.jsx';
import { FullScreenOverlay } from '../FullScreenOverlay.jsx';
import { PhotoViewport } from './PhotoViewport.jsx';
import { useAddFiles } from './useAddFiles.js';

const PEN_WIDTH = 4;

/** Returns the query for `{ file, image }`. A photo from a computer is first made upright and small enough to edit. */
function useEditableImage(photo) {
  const { media } = useAdapters();
  const cache = useAttachmentCache();

  async function loadImage() {
    const file = await media.preparePhoto({ uri: await cache.loadUri(photo, 'full') });
    return { file, image: Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(file.uri)) };
  }

  return useQuery({ queryKey: ['editableImage', photo.id], queryFn: loadImage, structuralSharing: false, gcTime: 0 });
}

/** Lets the user draw on `photo`, and saves the result beside the original. Closes with true once it is saved. */
export function PhotoAnnotator({ photo, onClose }) {
  const { t } = useTranslation('attachments');
  const { files } = useAdapters();
  const { showSuccess } = useToast();
  const showOverlay = useOverlay();
  const addFiles = useAddFiles();
  const { data: source, error, refetch } = useEditableImage(photo);
  const [strokes, setStrokes] = useState([]);
  const [color, setColor] = useState(PEN_COLORS.red);
  const isBlank = strokes.length === 0;

  const [handleSave, isSaving] = useAsyncAction(async () => {
    const bytes = encodeAnnotatedPhoto(source.image, strokes);
    const file = { ...source.file, uri: await files.writeTemporaryFile(bytes), sizeBytes: bytes.length };
    const { ownerType, ownerId, isCustomerVisible = false } = photo;
    if (!(await addFiles({ ownerType, ownerId, isCustomerVisible }, [file]))) return;
    showSuccess(t('drawing.saved'));
    onClose(true);
  });

  async function handleDismiss() {
    if (isBlank || (await showOverlay(DiscardSheet))) onClose();
  }

  function renderCanvas(viewportSize) {
    if (!source) return <LoadingIndicator color="onToolbar" />;
    const size = fitContainer(source.image.width() / source.image.height(), viewportSize);
    const scale = size.width / source.image.width();
    return (
      <View style={[styles.photo, size]}>
        <Image source={{ uri: source.file.uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
        <StrokeCanvas
          label={t('drawing.area')}
          strokes={strokes}
          pen={{ color, width: PEN_WIDTH / scale }}
          scale={scale}
          onStroke={(stroke) => setStrokes((current) => [...current, stroke])}
        />
      </View>
    );
  }

  const handleUndo = () => setStrokes((current) => current.slice(0, -1));

  return (
    <FullScreenOverlay title={t('drawing.title')} subtitle={t('drawing.hint')} onDismiss={handleDismiss}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <>
          <PhotoViewport renderContent={renderCanvas} />
          <PenPalette value={color} onChange={setColor} />
          <ActionBar
            secondaryAction={{ icon: 'undo', label: t('common:undo'), disabled: isBlank, onPress: handleUndo }}
            primaryAction={{ label: t('drawing.save'), disabled: isBlank, isLoading: isSaving, onPress: handleSave }}
          />
        </>
      )}
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({ photo: { alignSelf: 'center' } });
