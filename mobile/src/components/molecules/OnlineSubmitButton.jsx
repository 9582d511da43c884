import { translateError } from '@wrenchbook/domain/errors/translateError.js';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '#services/api/apiErrors.js';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { InlineMessage } from './InlineMessage.jsx';

/** Submits a `useOnlineForm`: a spinner while it waits, then the error, and "Try again" if the server did not answer. */
export function OnlineSubmitButton({ form, label }) {
  const { t } = useTranslation();
  const { requestError } = form;
  const isRetry = requestError && isConnectionError(requestError);
  return (
    <>
      {requestError && <InlineMessage tone="error" message={translateError(t, requestError)} />}
      <ActionButton label={isRetry ? t('retry') : label} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
