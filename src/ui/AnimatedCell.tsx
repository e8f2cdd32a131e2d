import { createContext, use, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { cubicBezier, FadeIn } from 'react-native-reanimated';
import { motion } from './tokens';

// FlashList positions a cell in several passes. Unlike a layout animation, a transition continues
// from the position on screen when its target changes.
const SLIDE_TRANSITION = {
  transitionProperty: 'top',
  transitionDuration: motion.pagingMs,
  transitionTimingFunction: cubicBezier(...motion.pagingCurve),
} as const;
// Reanimated records a transition's start value only while the style declares a transition.
const INSTANT_TRANSITION = { transitionProperty: 'top', transitionDuration: 0 } as const;
const FADE_IN = FadeIn.duration(motion.pagingMs);

/** False during scrolling, when a recycled cell must jump to its new position. */
export const IsListAnimatingContext = createContext(false);

/** A FlashList cell that fades in when it is added and slides when it is displaced. */
export function AnimatedCell({ style, ...viewProps }: ViewProps & { ref?: Ref<View> }) {
  const isAnimating = use(IsListAnimatingContext);
  return (
    <Animated.View
      {...viewProps}
      entering={isAnimating ? FADE_IN : undefined}
      style={[style, isAnimating ? SLIDE_TRANSITION : INSTANT_TRANSITION]}
    />
  );
}
