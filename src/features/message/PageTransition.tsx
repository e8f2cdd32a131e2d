import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PAGING_TIMING } from '../../ui/pagingTiming';
import type { Direction } from './readingOrder';

const START_OFFSETS = { next: 96, previous: -96 };

interface PageTransitionProps {
  /** Read when the page mounts. Null shows the page without motion. */
  direction: Direction | null;
  children: ReactNode;
}

export function PageTransition({ direction, children }: PageTransitionProps) {
  const [startOffset] = useState(direction ? START_OFFSETS[direction] : 0);
  const progress = useSharedValue(direction ? 0 : 1);
  useEffect(() => {
    progress.set(withTiming(1, { ...PAGING_TIMING, reduceMotion: ReduceMotion.System }));
  }, [progress]);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: startOffset * (1 - progress.get()) }],
  }));
  return <Animated.View style={[styles.page, slideStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
