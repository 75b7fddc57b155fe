export interface NetworkMonitor {
  isOnline: () => boolean;
  /** Calls `onChange` when connectivity changes. Returns a function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
}
