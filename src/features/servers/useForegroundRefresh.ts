import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRunAction } from '../errors/useRunAction';
import { useIsOffline } from '../shell/useIsOffline';
import { refreshAllServers } from './serverActions';

/** Refreshes the stale groups at launch, on return to the app, and when the network returns. */
export function useForegroundRefresh(): void {
  const runAction = useRunAction();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return;
    const refreshStaleGroups = () => void runAction(refreshAllServers({ isAutomatic: true }));
    refreshStaleGroups();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshStaleGroups();
    });
    return () => subscription.remove();
  }, [runAction, isOffline]);
}
