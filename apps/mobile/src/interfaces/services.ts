import type { ComponentType } from 'react';
import type { Calendar } from './calendar';
import type { DateTimePickerProps } from './date-time-picker';
import type { Dialogs } from './dialogs';
import type { DocumentPicker } from './document-picker';
import type { FileTransfer } from './file-transfer';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { NetworkMonitor } from './network-monitor';
import type { OutboxFiles } from './outbox-files';
import type { PaymentSheet } from './payment-sheet';
import type { PhotoPicker } from './photo-picker';
import type { PushNotifications } from './push-notifications';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that an entry point constructs and passes to `App`. */
export interface Services {
  apiUrl: string;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  generateId: () => string;
  hideSplashScreen: () => void;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  dialogs: Dialogs;
  haptics: Haptics;
  links: Links;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  paymentSheet: PaymentSheet;
  photoPicker: PhotoPicker;
  outboxFiles: OutboxFiles;
  documentPicker: DocumentPicker;
  fileTransfer: FileTransfer;
  pushNotifications: PushNotifications;
  calendar: Calendar;
}
