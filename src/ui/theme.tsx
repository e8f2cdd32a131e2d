import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { colorSchemes, type Colors } from './tokens';

const NARROW_BELOW_WIDTH = 360;
const LARGE_TEXT_FROM_SCALE = 1.4;

interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
  /** The app's own text size setting, applied on top of the system's. */
  textScale: number;
  /** The system's and the app's text size together leave too little room for side-by-side text. */
  isLargeText: boolean;
  isNarrow: boolean;
}

const ThemeContext = createContext<Theme>({
  scheme: 'dark',
  colors: colorSchemes.dark,
  textScale: 1,
  isLargeText: false,
  isNarrow: false,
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
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = fontScale * textScale >= LARGE_TEXT_FROM_SCALE;
  const isNarrow = width < NARROW_BELOW_WIDTH;
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: colorSchemes[scheme], textScale, isLargeText, isNarrow }),
    [scheme, textScale, isLargeText, isNarrow],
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
