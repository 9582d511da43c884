import { usePhotoSources } from './usePhotoSources.js';

/** Returns `pickPhotos()`, which resolves with the prepared files of the photos that the user takes or chooses. */
export function usePhotoPicker() {
  const { choosePhotos } = usePhotoSources();
  return () => choosePhotos(() => true);
}
