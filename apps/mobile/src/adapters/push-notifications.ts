import { ANDROID_CHANNEL_ID } from '@hoa/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushListeners, PushNotifications, PushPermission } from '../interfaces/push-notifications';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'blocked';
}

/** Android shows neither the permission prompt nor a push until the channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Community updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function subscribeToPushes({ onReceive, onOpen }: PushListeners): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would open the same record again.
    Notifications.clearLastNotificationResponse();
    onOpen(response.notification.request.content.data);
  }
  const subscriptions = [
    Notifications.addNotificationReceivedListener(onReceive),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createPushNotifications(): PushNotifications {
  Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
  let pendingUnregistration: Promise<unknown> = Promise.resolve();
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async getToken() {
      await pendingUnregistration;
      await createAndroidChannel();
      return (await Notifications.getExpoPushTokenAsync()).data;
    },
    unregisterDevice() {
      pendingUnregistration = Promise.allSettled([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
    subscribe: subscribeToPushes,
  };
}
