import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { colorSchemes, type Colors } from './tokens';

interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
  /** The app's own text size setting, applied on top of the system's. */
  textScale: number;
}

const ThemeContext = createContext<Theme>({
  scheme: 'dark',
  colors: colorSchemes.dark,
  textScale: 1,
});

interface ThemeProviderProps {
  appearance?: 'system' | 'dark' | 'light';
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({
  appearance = 'system',
  textScale = 1,
  children,
}: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: colorSchemes[scheme], textScale }),
    [scheme, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each colour scheme and returns the hook that selects one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(defineStyles(colorSchemes.dark)),
    light: StyleSheet.create(defineStyles(colorSchemes.light)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
