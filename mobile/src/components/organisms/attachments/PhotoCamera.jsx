import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useAdapters } from '#hooks/useEnvironment.js';
import { useStyles } from '#hooks/useTheme.js';
import { CameraPermissionGate } from '../CameraPermissionGate.jsx';
import { FullScreenOverlay } from '../FullScreenOverlay.jsx';
import { useCameraStatus } from '../useCameraStatus.js';
import { CameraControls } from './CameraControls.jsx';

const FLASH_MODES = {
  auto: { icon: 'flash-auto', next: 'on' },
  on: { icon: 'flash', next: 'off' },
  off: { icon: 'flash-off', next: 'auto' },
};

/**
 * Takes any number of photos. Each goes at once to `savePicture({ uri })`, which resolves with the saved file or null.
 * Closes with `{ files }` after the last save, or with `{ needsFilePicker }` when the camera is not available.
 */
export function PhotoCamera({ savePicture, onClose }) {
  const { t } = useTranslation('attachments');
  const styles = useStyles(buildStyles);
  const { CameraView } = useAdapters().media;
  const cameraRef = useRef(null);
  const filesPromiseRef = useRef(Promise.resolve([]));
  const { isReady, gateProps, cameraProps } = useCameraStatus();
  const [facing, setFacing] = useState('back');
  const [flash, setFlash] = useState('auto');
  const [photoFiles, setPhotoFiles] = useState([]);

  async function appendPicture(earlierFiles, picturePromise) {
    // `handleShutter` reports a failed capture.
    const picture = await picturePromise.catch(() => null);
    const files = [...earlierFiles, picture && (await savePicture(picture))].filter(Boolean);
    setPhotoFiles(files);
    return files;
  }

  // The shutter is free again while earlier pictures are still being saved, one at a time.
  const [handleShutter, isCapturing] = useAsyncAction(async () => {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    const picturePromise = cameraRef.current.takePictureAsync();
    filesPromiseRef.current = filesPromiseRef.current.then((files) => appendPicture(files, picturePromise));
    await picturePromise;
  });

  const handleDone = async () => onClose({ files: await filesPromiseRef.current });

  const filePickerAction = {
    label: t('source.files'),
    icon: 'folder-outline',
    onPress: () => onClose({ needsFilePicker: true }),
  };
  const { icon: flashIcon, next: nextFlash } = FLASH_MODES[flash];
  const actions = [
    { icon: flashIcon, label: t(`camera.flash.${flash}`), onPress: () => setFlash(nextFlash) },
    {
      icon: 'camera-flip-outline',
      label: t('camera.flip'),
      onPress: () => setFacing(facing === 'back' ? 'front' : 'back'),
    },
  ];

  return (
    <FullScreenOverlay title={t('camera.title')} actions={isReady ? actions : []} onDismiss={handleDone}>
      <CameraPermissionGate alternative={filePickerAction} {...gateProps}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          flash={flash}
          responsiveOrientationWhenOrientationLocked
          {...cameraProps}
          style={styles.viewfinder}
        />
        <CameraControls
          photoFiles={photoFiles}
          isBusy={isCapturing || !isReady}
          onShutter={handleShutter}
          onDone={handleDone}
        />
      </CameraPermissionGate>
    </FullScreenOverlay>
  );
}

const buildStyles = (colors) => ({ viewfinder: { flex: 1, backgroundColor: colors.backdrop } });
