import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Icon, type IconComponent } from './Icon';
import { createStyles } from './theme';
import { useSwipeGesture } from './useSwipeGesture';

interface SwipeRowProps {
  testId: string;
  /** Revealed under the row, to show what the swipe does. */
  icon: IconComponent;
  isEnabled?: boolean;
  /** Must keep its identity between renders, or the gesture is rebuilt. */
  onSwipe(): void;
  children: ReactNode;
}

/** A row that performs one action when it is swiped in either direction. */
export function SwipeRow({ testId, icon, isEnabled, onSwipe, children }: SwipeRowProps) {
  const styles = useStyles();
  // Most rows are never swiped, so the underlay's two SVG icons mount on first use.
  const [hasUnderlay, setHasUnderlay] = useState(false);
  const onStart = useCallback(() => setHasUnderlay(true), []);
  const { gesture, swipeStyle } = useSwipeGesture({ testId, isEnabled, onStart, onSwipe });
  return (
    <View>
      {hasUnderlay && (
        <View aria-hidden style={styles.underlay}>
          <Icon icon={icon} color="violet" />
          <Icon icon={icon} color="violet" />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, swipeStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  underlay: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 22,
    backgroundColor: colors.violetTint,
  },
  row: { backgroundColor: colors.surface },
}));
