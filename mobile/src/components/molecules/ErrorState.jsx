import { translateError } from '@wrenchbook/domain/errors/translateError.js';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '#services/api/apiErrors.js';
import { EmptyState } from './EmptyState.jsx';

/** A load that failed, with a retry button. */
export function ErrorState({ error, onRetry, children }) {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'needsConnection' : 'loadFailed')}
      message={translateError(t, error)}
      action={{ label: t('retry'), icon: 'refresh', variant: 'outlined', onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}
