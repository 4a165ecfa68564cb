import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type ConnectivityStore = StoreApi<{ isOnline: boolean }>;

/** Tracks the device's network for the lifetime of the app. Subscribers are called only when `isOnline` changes. */
export function createConnectivityStore(reportError: (error: unknown) => void): ConnectivityStore {
  const store = createStore(() => ({ isOnline: true }));

  function applyNetworkState({ isConnected }: NetworkState): void {
    // `isInternetReachable` is false on a school or development network that still reaches the server.
    const isOnline = isConnected !== false;
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  }

  function refreshNetworkState(): void {
    getNetworkStateAsync().then(applyNetworkState, reportError);
  }

  addNetworkStateListener(applyNetworkState);
  // A suspended app receives no network events.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshNetworkState();
  });
  refreshNetworkState();
  return store;
}
