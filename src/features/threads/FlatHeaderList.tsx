import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { HeaderScope, SearchField } from '../../database/headerLists';
import type { ArticleHeader } from '../../database/headers';
import { Card } from '../../ui/Card';
import { joinDetails } from '../../ui/format';
import { List } from '../../ui/List';
import { CARD_GAP } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { UNAVAILABLE_LABEL, useIsUnavailable } from '../download/useIsUnavailable';
import { FailureState } from '../errors/FailureState';
import { describeHeader } from '../headers/headerLabels';
import { UnreadDot } from '../headers/HeaderMarks';
import { useListHeadersInfiniteQuery } from '../headers/headersApi';
import { HeaderSummary } from './HeaderSummary';
import type { ArticleListProps } from './ThreadedList';

interface HeaderRowProps {
  header: ArticleHeader;
  searchField?: SearchField;
  searchText?: string;
  onOpen(headerId: number): void;
}

const HeaderRow = memo(function HeaderRow({ header, onOpen, ...search }: HeaderRowProps) {
  const isUnavailable = useIsUnavailable(header);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinDetails(describeHeader(header), isUnavailable && UNAVAILABLE_LABEL)}
        feedback="highlight"
        onPress={() => onOpen(header.id)}
      >
        <HeaderSummary
          header={header}
          isUnread={!header.isRead}
          isFavourite={header.isFavourite}
          isUnavailable={isUnavailable}
          badge={<UnreadDot isRead={header.isRead} />}
          {...search}
        />
      </Touchable>
    </Card>
  );
});

export function FlatHeaderList({
  scope,
  emptyState,
  listHeader,
  footer,
  onOpen,
  onRefresh,
}: ArticleListProps<HeaderScope>) {
  const { data, error, hasNextPage, fetchNextPage } = useListHeadersInfiniteQuery(scope);
  const search = scope.kind === 'search' ? scope : undefined;
  // A header that is no longer a favourite is patched in the cache, not removed from it.
  const headers = data?.pages
    .flat()
    .filter((header) => scope.kind !== 'favourites' || header.isFavourite);
  const isComplete = data !== undefined && !hasNextPage;

  if (error) return <FailureState failure={error} />;
  return (
    <List
      testID="thread-list"
      scrollResetKey={JSON.stringify(scope)}
      data={headers}
      keyExtractor={({ id }) => String(id)}
      onEndReached={fetchNextPage}
      onRefresh={onRefresh}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={isComplete ? emptyState : null}
      ListFooterComponent={isComplete ? footer : null}
      renderItem={({ item: header }) => (
        <HeaderRow
          header={header}
          searchField={search?.field}
          searchText={search?.searchText}
          onOpen={onOpen}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
});
