import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, ScrollView } from 'react-native';
import { useAdapters } from '#hooks/useEnvironment.js';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { EmptyState } from '../molecules/EmptyState.jsx';

/** Asks for the camera, and renders `children` once it is allowed. `alternative` holds the props of the fallback button. */
export function CameraPermissionGate({ alternative, children }) {
  const { t } = useTranslation();
  const { useCameraPermissions } = useAdapters().media;
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  // The user may come back from the system settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return null;
  if (permission.granted) return children;
  return (
    <ScrollView>
      <EmptyState
        icon="camera-off-outline"
        title={t('camera.deniedTitle')}
        message={t('camera.deniedMessage')}
        action={{ label: t('openSettings'), onPress: () => Linking.openSettings() }}
      >
        <ActionButton variant="outlined" {...alternative} />
      </EmptyState>
    </ScrollView>
  );
}
