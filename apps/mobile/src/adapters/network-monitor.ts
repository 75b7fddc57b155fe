import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../interfaces/network-monitor';
import { createObservable } from '../observable';

export function createNetworkMonitor(): NetworkMonitor {
  const connectivity = createObservable(true);

  // Android's `isInternetReachable` stays false on a working network that blocks Google's connectivity check.
  function applyNetworkState(state: NetworkState): void {
    connectivity.setValue(state.isConnected !== false);
  }

  function readNetworkState(): void {
    void getNetworkStateAsync().then(applyNetworkState);
  }

  readNetworkState();
  addNetworkStateListener(applyNetworkState);
  // A suspended app receives no network events.
  AppState.addEventListener('change', readNetworkState);
  return { isOnline: connectivity.getValue, subscribe: connectivity.subscribe };
}
