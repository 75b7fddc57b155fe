import type { Dialogs } from '../../../src/interfaces/dialogs';
import type { Links } from '../../../src/interfaces/links';
import type { NetworkMonitor } from '../../../src/interfaces/network-monitor';
import type { PaymentSheet } from '../../../src/interfaces/payment-sheet';
import type { Services } from '../../../src/interfaces/services';
import { wrapAsSecureStorage } from '../secure-storage';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserCalendar } from './calendar';
import { createBrowserDocumentPicker } from './document-picker';
import { createBrowserFileTransfer } from './file-transfer';
import { createBrowserOutboxFiles } from './outbox-files';
import { createBrowserPhotoPicker } from './photo-picker';
import { createBrowserPushNotifications } from './push-notifications';

const networkMonitor: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe(onChange) {
    const abortController = new AbortController();
    window.addEventListener('online', onChange, { signal: abortController.signal });
    window.addEventListener('offline', onChange, { signal: abortController.signal });
    return () => abortController.abort();
  },
};

const dialogs: Dialogs = {
  requestConfirmation: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
  shareText(text) {
    window.prompt('Copy this to share it', text);
    return Promise.resolve();
  },
};

/** An app link is the page's fragment, as in `http://localhost:8081/#/open/join/K7MP4XQD`. */
const links: Links = {
  subscribe(onOpen) {
    function takeFragment(): void {
      const { hash, pathname } = window.location;
      if (hash !== '') {
        window.history.replaceState(null, '', pathname);
        onOpen(hash);
      }
    }
    takeFragment();
    window.addEventListener('hashchange', takeFragment);
    return () => window.removeEventListener('hashchange', takeFragment);
  },
  openUrl: (url) => Promise.resolve(void window.open(url)),
  openSettings: () => Promise.resolve(window.alert("On a phone, this opens the app's settings.")),
};

/** The end-to-end tests set `apiUrl` in local storage, because each worker has a server on its own port. */
export function getPreviewApiUrl(): string {
  return localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';
}

export function createBrowserServices(paymentSheet: PaymentSheet): Services {
  const apiUrl = getPreviewApiUrl();
  return {
    apiUrl,
    fetch: (url, options) => fetch(url, options),
    generateId: () => crypto.randomUUID(),
    hideSplashScreen: () => undefined,
    secureStorage: wrapAsSecureStorage(localStorage),
    keyValueStorage: localStorage,
    networkMonitor,
    dialogs,
    haptics: { playFeedback: () => undefined },
    links,
    DateTimePicker: BrowserDateTimePicker,
    paymentSheet,
    photoPicker: createBrowserPhotoPicker(),
    outboxFiles: createBrowserOutboxFiles(),
    documentPicker: createBrowserDocumentPicker(),
    fileTransfer: createBrowserFileTransfer(),
    pushNotifications: createBrowserPushNotifications(apiUrl),
    calendar: createBrowserCalendar(),
  };
}
