import { Blob as NodeBlob } from 'node:buffer';
import { URL as NodeUrl } from 'node:url';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Returns `bytes` as the file that a picker or the camera would give. */
export function createTestFile(bytes, { fileName = 'photo.jpg', mime = 'image/jpeg' } = {}) {
  const blob = new NodeBlob([bytes]);
  return { uri: NodeUrl.createObjectURL(blob), fileName, mime, sizeBytes: blob.size };
}

/**
 * A test sets what the pickers and `takePicture` return, and fires the camera's events on the element with the test id
 * `camera`. `preparePhoto` leaves a file as it is.
 */
export function createTestMedia() {
  const cameraPermission = { granted: true };
  const refreshPermission = () => {};
  const takePicture = jest.fn();

  function CameraView({ ref, onCameraReady, ...props }) {
    const reportReady = useEffectEvent(() => onCameraReady?.());
    useImperativeHandle(ref, () => ({ takePictureAsync: takePicture }));
    useEffect(() => reportReady(), []);
    return <View testID="camera" {...props} />;
  }

  return {
    cameraPermission,
    takePicture,
    CameraView,
    useCameraPermissions: () => [cameraPermission, refreshPermission, refreshPermission],
    preparePhoto: jest.fn(async (picture) => ({ fileName: 'photo.jpg', mime: 'image/jpeg', ...picture })),
    pickPhotos: jest.fn(async () => []),
    pickLogo: jest.fn(async () => null),
    pickDocuments: jest.fn(async () => []),
  };
}

export function createTestSharing() {
  return { shareFile: jest.fn(), openFile: jest.fn(), copyText: jest.fn() };
}
