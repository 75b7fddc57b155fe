import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import type { Services } from '../interfaces/services';
import { createCalendar } from './calendar';
import { DateTimePicker } from './DateTimePicker';
import { dialogs } from './dialogs';
import { createDocumentPicker } from './document-picker';
import { createFileTransfer } from './file-transfer';
import { haptics } from './haptics';
import { links } from './links';
import { createNetworkMonitor } from './network-monitor';
import { createOutboxFiles } from './outbox-files';
import { createPaymentSheet } from './payment-sheet';
import { createPhotoPicker } from './photo-picker';
import { createPushNotifications } from './push-notifications';
import { createKeyValueStorage, secureStorage } from './storage';

export function createDeviceServices(apiUrl: string | undefined): Services {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  }
  void SplashScreen.preventAutoHideAsync();
  return {
    apiUrl,
    fetch: (url, options) => fetch(url, options),
    generateId: randomUUID,
    hideSplashScreen: SplashScreen.hide,
    secureStorage,
    keyValueStorage: createKeyValueStorage(),
    networkMonitor: createNetworkMonitor(),
    dialogs,
    haptics,
    links,
    DateTimePicker,
    paymentSheet: createPaymentSheet(),
    photoPicker: createPhotoPicker(),
    outboxFiles: createOutboxFiles(),
    documentPicker: createDocumentPicker(),
    fileTransfer: createFileTransfer(),
    pushNotifications: createPushNotifications(),
    calendar: createCalendar(),
  };
}
