export const DEVICE_TOKEN = 'ExponentPushToken[test-device]';

export function createFakePushNotifications() {
  let permission = 'granted';
  let listeners = null;
  let launchData = null;
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {
      permission = 'granted';
      return permission;
    }),
    getToken: async () => DEVICE_TOKEN,
    unregisterDevice: jest.fn(),
    subscribe(newListeners) {
      listeners = newListeners;
      if (launchData !== null) {
        listeners.onOpen(launchData);
        launchData = null;
      }
      return () => {
        listeners = null;
      };
    },

    setPermission(newPermission) {
      permission = newPermission;
    },
    receivePush: (data) => listeners.onReceive(data),
    /** Before the app is launched, this is the tap that launches it. */
    tapPush(data) {
      if (listeners === null) {
        launchData = data;
      } else {
        listeners.onOpen(data);
      }
    },
  };
}
