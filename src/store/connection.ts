import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { NetworkMonitor, NetworkType } from '@/adapters/network';
import type { RealtimeClient, RealtimeStatus } from '@/services/realtime';

export interface ConnectionState {
  /** Null until the device reports it. */
  networkType: NetworkType | null;
  isForeground: boolean;
  realtimeStatus: RealtimeStatus;
}

export type ConnectionStore = StoreApi<ConnectionState>;

function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    networkType: null,
    isForeground: isAppInForeground(),
    realtimeStatus: 'closed',
  }));
}

export function isWaitingForNetwork(state: ConnectionState): boolean {
  return state.networkType === 'none' || state.realtimeStatus === 'disconnected';
}

/** Calls `listener` when events may have been missed: on a connection or a return to the app. */
export function subscribeToReconnection(store: ConnectionStore, listener: () => void): () => void {
  return store.subscribe((state, previous) => {
    const hasConnected =
      state.realtimeStatus === 'connected' && previous.realtimeStatus !== 'connected';
    if (hasConnected || (state.isForeground && !previous.isForeground)) listener();
  });
}

/** Opens the socket, and verifies it on each network change and return to the foreground. */
export function startConnection(
  store: ConnectionStore,
  realtime: RealtimeClient,
  network: NetworkMonitor,
): () => void {
  // The app state can have changed while the account's data was being read.
  store.setState({ isForeground: isAppInForeground() });
  const unsubscribeFromStatus = realtime.subscribeToStatus((realtimeStatus) =>
    store.setState({ realtimeStatus }),
  );
  void realtime.verifyConnection();

  const unsubscribeFromNetwork = network.subscribeToNetworkType((networkType) => {
    const previous = store.getState();
    store.setState({ networkType });
    const hasChanged = previous.networkType !== null && previous.networkType !== networkType;
    if (hasChanged && previous.realtimeStatus !== 'closed') void realtime.verifyConnection();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    const isForeground = appState !== 'background';
    if (isForeground === store.getState().isForeground) return;
    store.setState({ isForeground });
    if (isForeground) void realtime.verifyConnection();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    realtime.close();
    unsubscribeFromStatus();
  };
}
