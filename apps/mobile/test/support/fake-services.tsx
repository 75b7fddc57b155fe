import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { wrapAsSecureStorage } from '../../dev/fakes/secure-storage';
import { createObservable } from '../../src/observable';
import { createFakeCalendar } from './fakes/calendar';
import { createFakeDocumentPicker } from './fakes/document-picker';
import { createFakeFileTransfer } from './fakes/file-transfer';
import { createFakeOutboxFiles } from './fakes/outbox-files';
import { createFakePaymentSheet } from './fakes/payment-sheet';
import { createFakePhotoPicker } from './fakes/photo-picker';
import { createFakePushNotifications } from './fakes/push-notifications';

function createMemoryStorage() {
  const entries = new Map();
  return {
    entries,
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => void entries.set(key, value),
    removeItem: (key) => void entries.delete(key),
  };
}

function createFakeLinks() {
  const openedUrl = createObservable(null);
  return {
    setOpenedUrl: openedUrl.setValue,
    subscribe(onOpen) {
      if (openedUrl.getValue() !== null) {
        onOpen(openedUrl.getValue());
      }
      return openedUrl.subscribe(() => onOpen(openedUrl.getValue()));
    },
    openUrl: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
  };
}

export function createFakeServices(server) {
  const connectivity = createObservable(true);
  const fetch = (url, options) =>
    connectivity.getValue()
      ? server.fetch(url, options)
      : Promise.reject(new TypeError('Network request failed'));
  return {
    apiUrl: 'https://hoa.example.com',
    fetch,
    generateId: randomUUID,
    hideSplashScreen: jest.fn(),
    secureStorage: wrapAsSecureStorage(createMemoryStorage()),
    keyValueStorage: createMemoryStorage(),
    networkMonitor: {
      isOnline: connectivity.getValue,
      subscribe: connectivity.subscribe,
      setOnline: connectivity.setValue,
    },
    dialogs: { requestConfirmation: jest.fn(async () => true), shareText: jest.fn(async () => undefined) },
    haptics: { playFeedback: jest.fn() },
    links: createFakeLinks(),
    DateTimePicker: ({ label, onChange }) => <View aria-label={`${label} picker`} onChange={onChange} />,
    paymentSheet: createFakePaymentSheet(),
    photoPicker: createFakePhotoPicker(),
    outboxFiles: createFakeOutboxFiles(),
    documentPicker: createFakeDocumentPicker(),
    fileTransfer: createFakeFileTransfer(fetch),
    pushNotifications: createFakePushNotifications(),
    calendar: createFakeCalendar(),
  };
}
