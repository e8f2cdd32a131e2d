import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetworkMonitor } from './createNetworkMonitor';

// As on iOS, the states omit isInternetReachable, which by default starts netinfo's own probe.
const WIFI_STATE = { type: 'wifi', isConnected: true };
const OFFLINE_STATE = { type: 'none', isConnected: false };

const getCurrentState: jest.Mock = NativeModules.RNCNetInfo.getCurrentState;

jest.useFakeTimers();
globalThis.fetch = jest.fn();

async function startMonitor(nativeState: object) {
  getCurrentState.mockResolvedValue(nativeState);
  const monitor = createNetworkMonitor();
  await jest.runOnlyPendingTimersAsync();
  return monitor;
}

test('makes no reachability request', async () => {
  await startMonitor(WIFI_STATE);

  expect(fetch).not.toHaveBeenCalled();
});

test('treats an unknown connection as online', async () => {
  const monitor = await startMonitor({ type: 'unknown', isConnected: null });

  expect(monitor.getState().isOffline).toBe(false);
});

test('updates the state before it calls a listener', async () => {
  const monitor = await startMonitor(WIFI_STATE);
  const listener = jest.fn(monitor.getState);
  monitor.addListener(listener);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', OFFLINE_STATE);

  expect(listener).toHaveLastReturnedWith({ isOffline: true, isWifi: false });
});

test('reads the state again when the app becomes active', async () => {
  const monitor = await startMonitor(OFFLINE_STATE);
  getCurrentState.mockResolvedValue(WIFI_STATE);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await jest.runOnlyPendingTimersAsync();

  expect(monitor.getState()).toEqual({ isOffline: false, isWifi: true });
});
