import { useEffect, useMemo, type ReactElement } from 'react';
import type { ThreadScope } from '../../database/threads';
import { List } from '../../ui/List';
import { FailureState } from '../errors/FailureState';
import { useListThreadsInfiniteQuery } from '../headers/headersApi';
import { createThreadItems } from './createThreadItems';
import { ReplyRow } from './ReplyRow';
import { ThreadRow } from './ThreadRow';
import { useExpandedThreads } from './useExpandedThreads';

export interface ArticleListProps<Scope> {
  scope: Scope;
  emptyState: ReactElement;
  /** Shown after the last page. */
  footer?: ReactElement;
  /** Must keep its identity between renders, or every row re-renders. */
  onOpen(headerId: number): void;
  onRefresh?(): Promise<unknown>;
}

export function ThreadedList({
  scope,
  emptyState,
  footer,
  onOpen,
  onRefresh,
}: ArticleListProps<ThreadScope>) {
  const { data, currentData, error, hasNextPage, fetchNextPage } =
    useListThreadsInfiniteQuery(scope);
  const { headersByRootId, toggleThread } = useExpandedThreads();
  const items = useMemo(
    () =>
      (data?.pages.flat() ?? [])
        // A thread that has just been read is patched in the cache, not removed from it.
        .filter((thread) => scope.kind !== 'unread' || thread.unreadCount > 0)
        .flatMap((thread) => createThreadItems(thread, headersByRootId.get(thread.rootId))),
    [data, headersByRootId, scope.kind],
  );
  const isComplete = currentData !== undefined && !hasNextPage;

  // FlashList reports no end for an empty list, as when every loaded thread has been read.
  useEffect(() => {
    if (items.length === 0 && hasNextPage) void fetchNextPage();
  }, [items, hasNextPage, fetchNextPage]);

  if (error) return <FailureState failure={error} />;
  return (
    <List
      testID="thread-list"
      scrollResetKey={scope.kind}
      data={items}
      keyExtractor={({ header }) => String(header.id)}
      getItemType={({ kind }) => kind}
      onEndReached={fetchNextPage}
      onRefresh={onRefresh}
      ListEmptyComponent={isComplete ? emptyState : null}
      ListFooterComponent={isComplete ? footer : null}
      renderItem={({ item }) =>
        item.kind === 'thread' ? (
          <ThreadRow
            thread={item.thread}
            isExpanded={item.isExpanded}
            onOpen={onOpen}
            onToggle={toggleThread}
          />
        ) : (
          <ReplyRow
            header={item.header}
            hasNewSubject={item.hasNewSubject}
            isLast={item.isLast}
            onOpen={onOpen}
            onToggle={toggleThread}
          />
        )
      }
    />
  );
}
