import { useState } from 'react';

/** Tracks a camera's start. `cameraProps` go to its CameraView, and `gateProps` to the CameraPermissionGate around it. */
export function useCameraStatus() {
  const [status, setStatus] = useState('starting');
  return {
    isReady: status === 'ready',
    gateProps: { hasFailed: status === 'failed', onRetry: () => setStatus('starting') },
    cameraProps: {
      // expo-camera can call `onCameraReady` after `onMountError`.
      onCameraReady: () => setStatus((current) => (current === 'failed' ? current : 'ready')),
      onMountError: () => setStatus('failed'),
    },
  };
}
