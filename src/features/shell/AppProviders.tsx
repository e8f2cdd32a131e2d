import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAdapters } from '../../adapters/AdaptersContext';
import { useAppSelector } from '../../store/hooks';
import { DialogProvider } from '../../ui/Dialog';
import { SheetProvider } from '../../ui/SheetProvider';
import { ThemeProvider } from '../../ui/theme';
import { ToastHost } from '../../ui/Toast';
import { ErrorBoundary } from '../errors/ErrorBoundary';
import { RenderFailureScreen } from './RenderFailureScreen';
import { SystemBars } from './SystemBars';

/** A sheet renders inside SheetProvider, so every other provider is above that one. */
export function AppProviders({ children }: { children: ReactNode }) {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const textScale = useAppSelector((state) => state.settings.textScale);
  const { setAppearance } = useAdapters();

  useEffect(() => {
    setAppearance(appearance);
  }, [appearance, setAppearance]);

  return (
    <ThemeProvider appearance={appearance} textScale={textScale}>
      <ErrorBoundary renderFallback={(retry) => <RenderFailureScreen onRetry={retry} />}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <DialogProvider>
              <SheetProvider>{children}</SheetProvider>
            </DialogProvider>
          </KeyboardProvider>
          <ToastHost />
        </GestureHandlerRootView>
      </ErrorBoundary>
      <SystemBars />
    </ThemeProvider>
  );
}
