import { useEffect, type ReactElement } from 'react';
import type { InboxListKind } from '../../database/inbox';
import { List } from '../../ui/List';
import { SkeletonCards } from '../../ui/Skeleton';
import { FailureState } from '../errors/FailureState';
import { useRunAction } from '../errors/useRunAction';
import { ArticleCard } from './ArticleCard';
import { prefetchExcerptBodies } from './inboxActions';
import { useListInboxHeadersInfiniteQuery, useListSentDraftsQuery } from './inboxApi';
import { mergeInboxItems } from './mergeInboxItems';
import { SentDraftCard } from './SentDraftCard';

interface InboxListProps {
  kind: InboxListKind;
  emptyState: ReactElement;
  onRefresh(): Promise<unknown>;
}

export function InboxList({ kind, emptyState, onRefresh }: InboxListProps) {
  const runAction = useRunAction();
  const headerQuery = useListInboxHeadersInfiniteQuery(kind);
  const draftQuery = useListSentDraftsQuery(undefined, { skip: kind !== 'sent' });
  const headers = headerQuery.data?.pages.flat() ?? [];
  const items = mergeInboxItems(headers, draftQuery.data ?? [], headerQuery.hasNextPage);
  const isLoading = headerQuery.isLoading || draftQuery.isLoading;
  // A refresh fetches the bodies of new replies, but not those of the user's own articles.
  const newestSentId = kind === 'sent' ? headers[0]?.id : undefined;

  useEffect(() => {
    if (headerQuery.isSuccess) void runAction(prefetchExcerptBodies(kind));
  }, [runAction, kind, headerQuery.isSuccess, newestSentId]);

  const { error, refetch } = draftQuery.error ? draftQuery : headerQuery;

  function renderEmptyState() {
    if (error) return <FailureState failure={error} onRetry={() => refetch()} />;
    return isLoading ? <SkeletonCards label="Loading messages" /> : emptyState;
  }

  return (
    <List
      testID="inbox-list"
      data={isLoading || error ? [] : items}
      keyExtractor={(item) => `${item.kind}-${item.value.id}`}
      getItemType={(item) => item.kind}
      onEndReached={headerQuery.fetchNextPage}
      onRefresh={onRefresh}
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item }) =>
        item.kind === 'header' ? (
          <ArticleCard header={item.value} />
        ) : (
          <SentDraftCard draft={item.value} />
        )
      }
    />
  );
}
