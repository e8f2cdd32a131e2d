import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ThreadScope } from '../../database/threads';
import { IsListChangePendingContext } from '../../ui/AnimatedCell';
import { List } from '../../ui/List';
import { CARD_GAP } from '../../ui/tokens';
import { useListAnimation } from '../../ui/useListAnimation';
import { FailureState } from '../errors/FailureState';
import { useRunAction } from '../errors/useRunAction';
import { useListThreadsInfiniteQuery } from '../headers/headersApi';
import { dismissHint } from '../hints/hintActions';
import { SwipeHint } from '../hints/SwipeHint';
import { createThreadItems, type ThreadItem } from './createThreadItems';
import { ReplyRow } from './ReplyRow';
import { ReplyMenu, ThreadMenu } from './RowMenus';
import { ThreadRow } from './ThreadRow';
import { useExpandedThreads } from './useExpandedThreads';

export interface ArticleListProps<Scope> {
  scope: Scope;
  emptyState: ReactElement;
  /** Shown before the first row. */
  listHeader?: ReactElement;
  /** Shown after the last page. */
  footer?: ReactElement;
  /** Must keep its identity between renders, or every row re-renders. */
  onOpen(headerId: number): void;
  onRefresh?(): Promise<unknown>;
}

export function ThreadedList({
  scope,
  emptyState,
  listHeader,
  footer,
  onOpen,
  onRefresh,
}: ArticleListProps<ThreadScope>) {
  const { data, currentData, error, hasNextPage, fetchNextPage } =
    useListThreadsInfiniteQuery(scope);
  const runAction = useRunAction();
  const { listRef, isChangePending, isAnimating, animateChange } = useListAnimation<ThreadItem>();
  const { headersByRootId, toggleThread } = useExpandedThreads(animateChange);
  const onSwipe = useCallback(
    (rootId: number) => {
      void toggleThread(rootId);
      void runAction(dismissHint('threadRow'));
    },
    [toggleThread, runAction],
  );
  const items = useMemo(
    () =>
      (data?.pages.flat() ?? [])
        // A thread that has just been read is patched in the cache, not removed from it.
        .filter((thread) => scope.kind !== 'unread' || thread.unreadCount > 0)
        .flatMap((thread) => createThreadItems(thread, headersByRootId.get(thread.rootId))),
    [data, headersByRootId, scope.kind],
  );
  const isComplete = currentData !== undefined && !hasNextPage;
  const [menuHeaderId, setMenuHeaderId] = useState<number | null>(null);
  const menuItem = items.find(({ header }) => header.id === menuHeaderId);
  const closeMenu = () => setMenuHeaderId(null);
  // A refresh can remove the row while its menu is open.
  if (menuHeaderId !== null && !menuItem) closeMenu();

  // FlashList reports no end for an empty list, as when every loaded thread has been read.
  useEffect(() => {
    if (items.length === 0 && hasNextPage) void fetchNextPage();
  }, [items, hasNextPage, fetchNextPage]);

  if (error) return <FailureState failure={error} />;
  const rowHandlers = { onOpen, onOpenMenu: setMenuHeaderId, onToggle: toggleThread, onSwipe };
  const hasReplies = items.some((item) => item.kind === 'thread' && item.thread.replyCount > 0);
  return (
    <IsListChangePendingContext value={isChangePending}>
      <List
        ref={listRef}
        testID="thread-list"
        isAnimating={isAnimating}
        scrollResetKey={scope.kind}
        data={items}
        keyExtractor={({ header }) => String(header.id)}
        getItemType={({ kind }) => kind}
        onEndReached={fetchNextPage}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <>
            {listHeader}
            {hasReplies && <SwipeHint hintId="threadRow" style={styles.hint} />}
          </>
        }
        ListEmptyComponent={isComplete ? emptyState : null}
        ListFooterComponent={isComplete ? footer : null}
        renderItem={({ item }) =>
          item.kind === 'thread' ? (
            <ThreadRow
              thread={item.thread}
              isExpanded={item.isExpanded}
              showsGroupName={scope.kind === 'watched'}
              {...rowHandlers}
            />
          ) : (
            <ReplyRow
              header={item.header}
              hasNewSubject={item.hasNewSubject}
              hasFilteredParent={item.hasFilteredParent}
              isLast={item.isLast}
              {...rowHandlers}
            />
          )
        }
      />
      {menuItem?.kind === 'thread' && <ThreadMenu thread={menuItem.thread} onClose={closeMenu} />}
      {menuItem?.kind === 'reply' && <ReplyMenu header={menuItem.header} onClose={closeMenu} />}
    </IsListChangePendingContext>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: CARD_GAP },
});
