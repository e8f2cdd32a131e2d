import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { RefreshControl } from 'react-native';
import { AnimatedCell, IsListAnimatingContext } from './AnimatedCell';
import { useContentPadding } from './Screen';
import { useTheme } from './theme';

// How far beyond the viewport rows are rendered, in points.
const DRAW_DISTANCE = 250;

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?(): Promise<unknown>;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
  /** From useListAnimation. Undefined for a list that never animates its rows. */
  isAnimating?: boolean;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A virtualised list with the screen's padding and a themed refresh control. */
export function List<Item>(props: ListProps<Item>) {
  const { onRefresh, scrollResetKey, isAnimating, ref, ...listProps } = props;
  const { colors } = useTheme();
  const contentPadding = useContentPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [listRef, scrollResetKey]);

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.muted}
      colors={[colors.violet]}
      progressBackgroundColor={colors.raised}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
  return (
    <IsListAnimatingContext value={isAnimating ?? false}>
      <FlashList
        ref={listRef}
        CellRendererComponent={isAnimating === undefined ? undefined : AnimatedCell}
        drawDistance={DRAW_DISTANCE}
        onEndReachedThreshold={1}
        contentContainerStyle={contentPadding}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // With this on, rows that a refresh adds at the top would arrive above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        {...listProps}
      />
    </IsListAnimatingContext>
  );
}
