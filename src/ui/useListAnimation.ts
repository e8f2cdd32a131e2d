import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from './tokens';
import { useDebouncedValue } from './useDebouncedValue';

// Leaves time for the render that precedes the animation.
const ANIMATION_WINDOW_MS = motion.pagingMs * 2;

/** Animates a List's rows for the data change that directly follows `prepareAnimation`. */
export function useListAnimation<Item>() {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isMotionReduced = useReducedMotion();
  const [changeCount, setChangeCount] = useState(0);
  const finishedCount = useDebouncedValue(changeCount, ANIMATION_WINDOW_MS);
  const prepareAnimation = useCallback(() => {
    listRef.current?.prepareForLayoutAnimationRender();
    setChangeCount((count) => count + 1);
  }, []);
  const isAnimating = changeCount !== finishedCount && !isMotionReduced;
  return { listRef, isAnimating, prepareAnimation };
}
