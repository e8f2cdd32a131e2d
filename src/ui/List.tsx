import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { RefreshControl } from 'react-native';
import { useContentPadding } from './Screen';
import { useTheme } from './theme';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?(): Promise<unknown>;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A virtualised list with the screen's padding and a themed refresh control. */
export function List<Item>({ onRefresh, scrollResetKey, ref, ...listProps }: ListProps<Item>) {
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
    <FlashList
      ref={listRef}
      onEndReachedThreshold={1}
      contentContainerStyle={contentPadding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // With this on, rows that a refresh adds at the top would arrive above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}
