import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playLightHaptic } from './haptics';
import { PAGING_TIMING } from './pagingTiming';
import { swipeDistances } from './tokens';

export type SwipeDirection = 'left' | 'right';

/** The gesture is rebuilt whenever one of these changes its identity. */
interface SwipeOptions {
  testId: string;
  isEnabled?: boolean;
  onStart?(): void;
  onSwipe(direction: SwipeDirection): void;
}

/** A horizontal swipe. The view with `swipeStyle` follows the finger and returns on release. */
export function useSwipeGesture({ testId, isEnabled = true, onStart, onSwipe }: SwipeOptions) {
  const offsetX = useSharedValue(0);

  const gesture = useMemo(() => {
    function commitSwipe(direction: SwipeDirection) {
      playLightHaptic();
      onSwipe(direction);
    }

    return Gesture.Pan()
      .withTestId(testId)
      .enabled(isEnabled)
      .hitSlop({ left: -swipeDistances.systemEdge })
      .activeOffsetX([-swipeDistances.activate, swipeDistances.activate])
      .failOffsetY([-swipeDistances.failVertical, swipeDistances.failVertical])
      .onStart(() => {
        if (onStart) scheduleOnRN(onStart);
      })
      .onUpdate(({ translationX }) => offsetX.set(translationX))
      .onEnd(({ translationX }, isSuccessful) => {
        offsetX.set(withTiming(0, PAGING_TIMING));
        if (isSuccessful && Math.abs(translationX) >= swipeDistances.commit) {
          scheduleOnRN(commitSwipe, translationX < 0 ? 'left' : 'right');
        }
      });
  }, [testId, isEnabled, offsetX, onStart, onSwipe]);

  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  return { gesture, swipeStyle };
}
