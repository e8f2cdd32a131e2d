import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from './theme';
import { GUTTER, MAX_CONTENT_WIDTH } from './tokens';

/** The height that a floating bar covers above the bottom safe area. */
export const BottomBarHeightContext = createContext(0);

/** The padding of scrolling content: the gutters, and room to scroll clear of the bottom bars. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const barHeight = use(BottomBarHeightContext);
  return { paddingHorizontal: GUTTER, paddingBottom: insets.bottom + barHeight + GUTTER };
}

/** A screen's background, top and side safe areas, and centred column. */
export function Screen({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** The controls and alerts that stay between the header and the scrolling content. */
export function Toolbar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  toolbar: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: 12 },
}));
