import { useSyncExternalStore } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';

export function useIsOffline(): boolean {
  const { network } = useAdapters();
  return useSyncExternalStore(network.addListener, () => network.getState().isOffline);
}
