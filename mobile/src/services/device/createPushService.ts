import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushMessage, PushService } from '../types';

const ANDROID_CHANNEL_ID = 'orders';

function readPushMessage({ request }: Notifications.Notification): PushMessage {
  // iOS keeps a direct APNs push's custom keys in the trigger's payload; Android puts them in `data`.
  const apnsPayload = request.trigger && 'payload' in request.trigger ? request.trigger.payload : undefined;
  const orderId = request.content.data?.orderId ?? apnsPayload?.orderId;
  return {
    title: request.content.title ?? '',
    body: request.content.body ?? '',
    orderId: typeof orderId === 'string' ? orderId : null,
  };
}

/** Uses the device's own APNs or FCM token; Expo's push relay is not involved. */
export function createPushService(): PushService {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',

    async register() {
      // Android 13 shows the permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: 'Petik',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const permission = await Notifications.requestPermissionsAsync();
      if (!permission.granted) return null;
      return String((await Notifications.getDevicePushTokenAsync()).data);
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(readPushMessage(notification)),
      );
      return () => subscription.remove();
    },

    onTap(handler) {
      const handleResponse = (response: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse();
        handler(readPushMessage(response.notification));
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async getPermissionStatus() {
      const permission = await Notifications.getPermissionsAsync();
      if (permission.granted) return 'granted';
      return permission.canAskAgain ? 'undetermined' : 'denied';
    },
  };
}
