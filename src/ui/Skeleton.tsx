import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';
import { createStyles } from './theme';
import { GUTTER, radii } from './tokens';

const PULSE_MS = 800;
const LINE_WIDTHS = ['92%', '48%', '84%', '96%', '70%', '88%'] as const;

/** Pulsing bars in place of text that is loading. */
export function SkeletonLines({ label, lineCount }: { label: string; lineCount: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.lines, pulse]}>
      {Array.from({ length: lineCount }, (_, index) => (
        <View
          key={index}
          style={[styles.line, { width: LINE_WIDTHS[index % LINE_WIDTHS.length] }]}
        />
      ))}
    </Animated.View>
  );
}

export function SkeletonCards({ label, cardCount = 6 }: { label: string; cardCount?: number }) {
  const styles = useStyles();
  return (
    <View style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} aria-hidden={index > 0}>
          <Card style={styles.card}>
            <SkeletonLines label={label} lineCount={2} />
          </Card>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  lines: { gap: 13 },
  line: { height: 13, borderRadius: radii.pill, backgroundColor: colors.border },
  cards: { gap: 10 },
  card: { paddingHorizontal: GUTTER, paddingVertical: 18 },
}));
