import { createContext, use, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { cubicBezier, FadeIn, FadeOut } from 'react-native-reanimated';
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
const FADE_OUT = FadeOut.duration(motion.fadeMs);

/** False during scrolling, when a recycled cell must jump to its new position. */
export const IsListAnimatingContext = createContext(false);
/** True in the render before an animated change, the last in which a removed cell gets props. */
export const IsListChangePendingContext = createContext(false);

/** A FlashList cell that fades when it is added or removed, and slides when it is displaced. */
export function AnimatedCell({ style, ...viewProps }: ViewProps & { ref?: Ref<View> }) {
  const isAnimating = use(IsListAnimatingContext);
  const isChangePending = use(IsListChangePendingContext);
  return (
    <Animated.View
      {...viewProps}
      entering={isAnimating ? FADE_IN : undefined}
      exiting={isChangePending ? FADE_OUT : undefined}
      style={[style, isAnimating && !isChangePending ? SLIDE_TRANSITION : INSTANT_TRANSITION]}
    />
  );
}
