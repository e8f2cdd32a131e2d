import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from './tokens';
import { useDebouncedValue } from './useDebouncedValue';

// Leaves time for the render that precedes the animation.
const ANIMATION_WINDOW_MS = motion.pagingMs * 2;

/**
 * `animateChange` calls a function that changes a List's data, and animates the rows. The call
 * waits one render, in which `isChangePending` gives the cells their exit animation.
 */
export function useListAnimation<Item>() {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isMotionReduced = useReducedMotion();
  const [pendingChange, setPendingChange] = useState<{ applyChange(): void } | null>(null);
  const [changeCount, setChangeCount] = useState(0);
  const finishedCount = useDebouncedValue(changeCount, ANIMATION_WINDOW_MS);

  const animateChange = useCallback((updateData: () => void) => {
    function applyChange() {
      listRef.current?.prepareForLayoutAnimationRender();
      updateData();
      setChangeCount((count) => count + 1);
      setPendingChange(null);
    }
    setPendingChange({ applyChange });
  }, []);

  useLayoutEffect(() => pendingChange?.applyChange(), [pendingChange]);

  return {
    listRef,
    isChangePending: pendingChange !== null && !isMotionReduced,
    isAnimating: changeCount !== finishedCount && !isMotionReduced,
    animateChange,
  };
}
