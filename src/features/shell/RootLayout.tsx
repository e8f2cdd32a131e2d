import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Provider } from 'react-redux';
import { Screen } from '../../ui/Screen';
import { ThemeProvider } from '../../ui/theme';
import { useAppFonts } from '../../ui/useAppFonts';
import { AppProviders } from './AppProviders';
import { StackLayout } from './StackLayout';
import { StartupFailureScreen } from './StartupFailureScreen';
import { SystemBars } from './SystemBars';
import { useStartup } from './useStartup';

export function RootLayout() {
  const areFontsReady = useAppFonts();
  const { startup, retryStartup } = useStartup();
  const isReady = areFontsReady && startup.status !== 'starting';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) {
    return (
      <ThemeProvider>
        <Screen />
      </ThemeProvider>
    );
  }
  if (startup.status === 'failed') {
    return (
      <ThemeProvider>
        <StartupFailureScreen failure={startup.failure} onRetry={retryStartup} />
        <SystemBars />
      </ThemeProvider>
    );
  }
  return (
    <Provider store={startup.app.store}>
      <AppProviders>
        <StackLayout />
      </AppProviders>
    </Provider>
  );
}
