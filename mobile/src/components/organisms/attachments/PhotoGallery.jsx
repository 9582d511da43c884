import { useState } from 'react';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { spacing } from '#themes/layout.js';
import { AttachmentImage } from './AttachmentImage.jsx';
import { PhotoViewport } from './PhotoViewport.jsx';

/** The gallery limits panning to the size of its item, so the item takes the photo's own shape once that is known. */
function GalleryPhoto({ photo, viewportSize }) {
  const [aspectRatio, setAspectRatio] = useState(viewportSize.width / viewportSize.height);
  return (
    <AttachmentImage
      attachment={photo}
      size="full"
      contentFit="contain"
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, viewportSize)}
    />
  );
}

/** Swipes between `photos`, and zooms by pinch or double tap. */
export function PhotoGallery({ photos, index, onIndexChange }) {
  // The gallery keeps its own index, so it starts again when photos are added or removed.
  const key = photos.map((photo) => photo.id).join();
  return (
    <PhotoViewport
      renderContent={(viewportSize) => (
        <Gallery
          key={key}
          data={photos}
          keyExtractor={(photo) => photo.id}
          renderItem={(photo) => <GalleryPhoto photo={photo} viewportSize={viewportSize} />}
          initialIndex={index}
          onIndexChange={onIndexChange}
          windowSize={3}
          gap={spacing.lg}
        />
      )}
    />
  );
}
