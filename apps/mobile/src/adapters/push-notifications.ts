import { ANDROID_CHANNEL_IDS } from '@hoa/contract';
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

/** Android shows neither the permission prompt nor a push until a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.audible, {
      name: 'Community updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.silent, {
      name: 'Dues and payments',
      importance: Notifications.AndroidImportance.LOW,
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
      await createAndroidChannels();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async getToken() {
      await pendingUnregistration;
      await createAndroidChannels();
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
