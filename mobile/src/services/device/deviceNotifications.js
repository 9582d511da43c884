import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'inbox';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export function createDeviceNotifications() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    /** Android 13 shows the permission prompt only once a channel exists. */
    async requestPermission(channelName) {
      if (Platform.OS === 'android') {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
      }
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    },

    showAlert: ({ title, body, data }) =>
      Notifications.scheduleNotificationAsync({
        content: { title, body, data },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      }),

    /** Calls `onPress(data)` for a tapped alert, also the one that launched the app. Returns the unsubscribe function. */
    subscribeToPresses(onPress) {
      function handleResponse(response) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        onPress(response.notification.request.content.data);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
