export interface Links {
  /** Calls `onOpen` with the URL that launched the app, if any, and with each later one. */
  subscribe(onOpen: (url: string) => void): () => void;
  /** Opens a `tel:`, `mailto:` or web URL in the app that handles it. Rejects when there is none. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
