import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '../../ui/theme';

/** Applies the theme to the status bar, Android's navigation bar and the window's background. */
export function SystemBars() {
  const { scheme, colors } = useTheme();
  const contentStyle = scheme === 'dark' ? 'light' : 'dark';
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
