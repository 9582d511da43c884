import { useTranslation } from 'react-i18next';
import { useAdapters } from '#hooks/useEnvironment.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useToast } from '#hooks/useToast.js';
import { PhotoCamera } from './PhotoCamera.jsx';
import { PhotoSourceSheet } from './PhotoSourceSheet.jsx';

/**
 * Returns `takePhotos(saveFile)`, which opens the camera, and `choosePhotos(saveFile)`, which first asks for the source.
 * Each photo goes to `saveFile(file)` as soon as it is prepared. Both resolve with the files for which that gave true.
 */
export function usePhotoSources() {
  const { t } = useTranslation('attachments');
  const { media } = useAdapters();
  const { showErrorMessage } = useToast();
  const showOverlay = useOverlay();

  function handleUnreadablePhoto() {
    showErrorMessage(t('unreadablePhoto'));
    return null;
  }

  async function savePicture(picture, saveFile) {
    const file = await media.preparePhoto(picture).catch(handleUnreadablePhoto);
    return file && (await saveFile(file)) ? file : null;
  }

  /** Decodes one picture at a time, since each takes tens of megabytes of memory. */
  async function savePickedPictures(pickerPromise, saveFile) {
    const pictures = await pickerPromise.catch(handleUnreadablePhoto);
    const files = [];
    for (const picture of pictures ?? []) files.push(await savePicture(picture, saveFile));
    return files.filter(Boolean);
  }

  async function takePhotos(saveFile) {
    const result = await showOverlay(PhotoCamera, { savePicture: (picture) => savePicture(picture, saveFile) });
    if (!result.needsFilePicker) return result.files;
    return savePickedPictures(media.pickDocuments({ isMultiple: true, mime: 'image/*' }), saveFile);
  }

  async function choosePhotos(saveFile) {
    const source = await showOverlay(PhotoSourceSheet);
    if (!source) return [];
    return source === 'camera' ? takePhotos(saveFile) : savePickedPictures(media.pickPhotos(), saveFile);
  }

  return { takePhotos, choosePhotos };
}
