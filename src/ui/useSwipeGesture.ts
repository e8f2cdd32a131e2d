import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playLightHaptic } from './haptics';
import { motion, swipeDistances } from './tokens';

export const PAGING_TIMING = { duration: motion.pagingMs, easing: Easing.bezier(0.32, 0.72, 0, 1) };

export type SwipeDirection = 'left' | 'right';

interface SwipeOptions {
  testId: string;
  isEnabled?: boolean;
  onSwipe(direction: SwipeDirection): void;
}

/** A horizontal swipe. The view with `swipeStyle` follows the finger and returns on release. */
export function useSwipeGesture({ testId, isEnabled = true, onSwipe }: SwipeOptions) {
  const offsetX = useSharedValue(0);

  function commitSwipe(direction: SwipeDirection) {
    playLightHaptic();
    onSwipe(direction);
  }

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .enabled(isEnabled)
    .hitSlop({ left: -swipeDistances.systemEdge })
    .activeOffsetX([-swipeDistances.activate, swipeDistances.activate])
    .failOffsetY([-swipeDistances.failVertical, swipeDistances.failVertical])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isSuccessful) => {
      offsetX.set(withTiming(0, PAGING_TIMING));
      if (isSuccessful && Math.abs(translationX) >= swipeDistances.commit) {
        scheduleOnRN(commitSwipe, translationX < 0 ? 'left' : 'right');
      }
    });
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  return { gesture, swipeStyle };
}
