import { Provider } from 'react-redux';
import { Screen } from '../../ui/Screen';
import { ThemeProvider } from '../../ui/theme';
import { useAppFonts } from '../../ui/useAppFonts';
import { AppProviders } from './AppProviders';
import { StackLayout } from './StackLayout';
import { StartupFailureScreen } from './StartupFailureScreen';
import { useStartup } from './useStartup';

export function RootLayout() {
  const areFontsReady = useAppFonts();
  const { startup, retryStartup } = useStartup();

  if (!areFontsReady || startup.status === 'starting') {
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
