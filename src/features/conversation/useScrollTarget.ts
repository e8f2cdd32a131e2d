import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import type { ArticleHeader } from '../../database/headers';

/** Keeps a target row at the top of the list while bodies load and change the heights around it. */
export function useScrollTarget(initialIndex: number) {
  const listRef = useRef<FlashListRef<ArticleHeader>>(null);
  const targetIndexRef = useRef(initialIndex > 0 ? initialIndex : null);

  const controls = useMemo(
    () => ({
      scrollToTarget(index: number) {
        targetIndexRef.current = index;
        void listRef.current?.scrollToIndex({ index, animated: false });
      },
      realignTarget() {
        if (targetIndexRef.current === null) return;
        const layout = listRef.current?.getLayout(targetIndexRef.current);
        if (layout) listRef.current?.scrollToOffset({ offset: layout.y, animated: false });
      },
      clearTarget() {
        targetIndexRef.current = null;
      },
    }),
    [],
  );
  return { listRef, ...controls };
}
