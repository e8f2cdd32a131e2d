import { useId, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const FADE_WIDTH = 40;

function EdgeFade() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width={FADE_WIDTH} height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Scrolls lines that must not wrap. Until it is scrolled, a faded edge shows that they continue. */
export function CodeScrollView({ children }: { children: ReactNode }) {
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={0}
        alwaysBounceHorizontal={false}
        // iOS ignores a tap on the status bar when several scroll views accept it.
        scrollsToTop={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > 0)}
      >
        {children}
      </ScrollView>
      {contentWidth > viewportWidth && !isScrolled && <EdgeFade />}
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
