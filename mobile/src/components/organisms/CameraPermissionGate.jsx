import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, ScrollView } from 'react-native';
import { useAdapters } from '#hooks/useEnvironment.js';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { EmptyState } from '../molecules/EmptyState.jsx';

/**
 * Asks for the camera, and renders `children` once it is allowed, unless it `hasFailed` to start.
 * `alternative` holds the props of the fallback button.
 */
export function CameraPermissionGate({ alternative, hasFailed, onRetry, children }) {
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
  if (permission.granted && !hasFailed) return children;

  const reason = permission.granted ? 'failed' : 'denied';
  const action = permission.granted
    ? { label: t('retry'), icon: 'refresh', onPress: onRetry }
    : { label: t('openSettings'), onPress: () => Linking.openSettings() };
  return (
    <ScrollView>
      <EmptyState
        icon="camera-off-outline"
        title={t(`camera.${reason}Title`)}
        message={t(`camera.${reason}Message`)}
        action={action}
      >
        <ActionButton variant="outlined" {...alternative} />
      </EmptyState>
    </ScrollView>
  );
}
