import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { PushServices, PushToken } from '../services';

// The server's FCM messages and the app config name the same channel.
const ANDROID_CHANNEL_ID = 'default';

// Without a handler, a push that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android 13 and later require a channel before a permission request or a token request. */
export async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: t('notifications.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
}

export const nativePushServices: PushServices = {
  push: {
    async getToken() {
      await createAndroidChannel();
      return toPushToken(await Notifications.getDevicePushTokenAsync());
    },

    async unregisterInstallation() {
      await Promise.all([
        Notifications.unregisterForNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },

    subscribeToTokenChanges(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toPushToken(token)),
      );
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response) {
          Notifications.clearLastNotificationResponse();
          listener(response.notification.request.content.data);
        }
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    setBadgeCount(badgeCount) {
      Notifications.setBadgeCountAsync(badgeCount).catch(console.error);
    },
  },
};
