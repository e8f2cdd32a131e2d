import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppSelector } from '../../store/hooks';
import { DialogProvider } from '../../ui/Dialog';
import { ThemeProvider, useTheme } from '../../ui/theme';
import { ToastHost } from '../../ui/Toast';

function SystemBars() {
  const { scheme, colors } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}

/** A sheet renders inside BottomSheetModalProvider, so every other provider is above that one. */
export function AppProviders({ children }: { children: ReactNode }) {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const textScale = useAppSelector((state) => state.settings.textScale);
  return (
    <ThemeProvider appearance={appearance} textScale={textScale}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <DialogProvider>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </DialogProvider>
        </KeyboardProvider>
        <ToastHost />
        <SystemBars />
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
