/** `requestable` means that the system's prompt can still be shown; `blocked` needs the system settings. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

export interface PushListeners {
  /** Called with the `data` of a push that arrives in the foreground, or that wakes the running app. */
  onReceive: (data: unknown) => void;
  /** Called with the `data` of the push whose tap launched the app, if any, and of each one tapped later. */
  onOpen: (data: unknown) => void;
}

export interface PushNotifications {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Rejects when the push service cannot be reached. */
  getToken(): Promise<string>;
  /** Removes the displayed pushes, and stops delivery until the next `getToken`. */
  unregisterDevice(): void;
  subscribe(listeners: PushListeners): () => void;
}
