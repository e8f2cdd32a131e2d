import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { convertToFailure, type Failure } from '../../primitives/AppError';
import { startApp, type RunningApp } from './startApp';

type StartupState =
  | { status: 'starting' }
  | { status: 'running'; app: RunningApp }
  | { status: 'failed'; failure: Failure };

/** Starts the app, and closes its connections when it enters the background or unmounts. */
export function useStartup() {
  const adapters = useAdapters();
  const [startup, setStartup] = useState<StartupState>({ status: 'starting' });

  useEffect(() => {
    if (startup.status !== 'starting') return;
    startApp(adapters).then(
      (app) => setStartup({ status: 'running', app }),
      (error: unknown) => setStartup({ status: 'failed', failure: convertToFailure(error) }),
    );
  }, [adapters, startup]);

  useEffect(() => {
    if (startup.status !== 'running') return;
    const { connections } = startup.app.services;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') connections.closeIdleConnections();
    });
    return () => {
      subscription.remove();
      connections.disconnectAllServers();
    };
  }, [startup]);

  return { startup, retryStartup: () => setStartup({ status: 'starting' }) };
}
