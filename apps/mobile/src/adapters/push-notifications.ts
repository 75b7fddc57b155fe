import { ANDROID_CHANNEL_IDS } from '@hoa/contract';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import * as v from 'valibot';
import type { PushListeners, PushNotifications, PushPermission } from '../interfaces/push-notifications';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const BACKGROUND_TASK_NAME = 'background-push';

const taskPayloadSchema = v.object({ data: v.object({ dataString: v.pipe(v.string(), v.parseJson()) }) });

/** Empty when the system has started the app only to run the background task. */
const receiveListeners = new Set<PushListeners['onReceive']>();

/** Calls `handlePush` for a data-only push outside the foreground. Call it at module scope, where no screen is needed. */
export function registerBackgroundPushTask(handlePush: (data: unknown) => Promise<void>): void {
  defineTask(BACKGROUND_TASK_NAME, async ({ data: payload }) => {
    const result = v.safeParse(taskPayloadSchema, payload);
    if (result.success && AppState.currentState !== 'active') {
      const data = result.output.data.dataString;
      receiveListeners.forEach((onReceive) => onReceive(data));
      await handlePush(data);
    }
  });
  void Notifications.registerTaskAsync(BACKGROUND_TASK_NAME);
}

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
  receiveListeners.add(onReceive);
  const subscriptions = [
    { remove: () => receiveListeners.delete(onReceive) },
    Notifications.addNotificationReceivedListener(({ request }) => onReceive(request.content.data)),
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
