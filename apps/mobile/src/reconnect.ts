import { AppState } from 'react-native';
import type { NetworkMonitor } from './interfaces/network-monitor';

/** Calls `onReconnect` when the phone comes back online, and when the app returns to the foreground while online. */
export function subscribeToReconnect(networkMonitor: NetworkMonitor, onReconnect: () => void): () => void {
  function notifyIfOnline(): void {
    if (networkMonitor.isOnline()) {
      onReconnect();
    }
  }
  const unsubscribeFromNetwork = networkMonitor.subscribe(notifyIfOnline);
  const appStateSubscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && notifyIfOnline(),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
