import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor, NetworkState } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<() => void>();
  let state: NetworkState = { isOffline: false, isWifi: false };

  // By default netinfo requests a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type }) => {
    state = { isOffline: isConnected === false, isWifi: type === 'wifi' };
    for (const listener of listeners) listener();
  });
  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return {
    getState: () => state,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
