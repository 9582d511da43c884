import { translateErrorWithField } from '@wrenchbook/domain/errors/translateError.js';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

function presentToast(type, message, action) {
  const visibilityTime = type === 'error' || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
  const { Error: errorFeedback, Success: successFeedback } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(type === 'error' ? errorFeedback : successFeedback);
}

export function useToast() {
  const { t } = useTranslation();

  function showError(error) {
    // An error without a code is a defect, which the generic message would hide from developers.
    if (!error.code) console.error(error);
    presentToast('error', translateErrorWithField(t, error));
  }

  return {
    /** `action` is an optional `{ label, onPress }`, such as undo. */
    showSuccess: (message, action) => presentToast('success', message, action),
    showErrorMessage: (message) => presentToast('error', message),
    showError,
    showLateWorkError: () => presentToast('error', t('sync:lateWork')),
  };
}
