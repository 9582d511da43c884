import { View } from 'react-native';

/** A test sets what the pickers return, and fires the camera's events on the element with the test id `camera`. */
export function createTestMedia() {
  const cameraPermission = { granted: true };
  const refreshPermission = () => {};
  return {
    cameraPermission,
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: () => [cameraPermission, refreshPermission, refreshPermission],
    pickDocuments: jest.fn(async () => []),
  };
}

export function createTestSharing() {
  return { shareFile: jest.fn(), copyText: jest.fn() };
}
