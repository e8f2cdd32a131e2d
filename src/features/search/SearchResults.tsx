import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount, joinDetails } from '../../ui/format';
import { List } from '../../ui/List';
import { SectionLabel } from '../../ui/Section';
import { SkeletonCards } from '../../ui/Skeleton';
import { FailureState } from '../errors/FailureState';
import { ArticleCard } from '../inbox/ArticleCard';
import { useListResultHeadersQuery } from './searchApi';
import { useSearch } from './useSearch';

export function SearchResults({ searchText }: { searchText: string }) {
  const { headerIds, isSearching, hasMore, failure, loadMore, retrySearch } = useSearch(searchText);
  const { data: headers = [], isFetching, error = failure } = useListResultHeadersQuery(headerIds);
  const countLabel = formatCount(headers.length, 'result');
  const summary = joinDetails(
    hasMore ? `Newest ${countLabel}` : countLabel,
    isSearching && 'Searching…',
  );

  function renderEmptyState() {
    if (error) return <FailureState failure={error} onRetry={retrySearch} />;
    if (isSearching || (isFetching && headerIds.length > 0))
      return <SkeletonCards label="Searching" />;
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        tone="muted"
        title="No results"
        message="Try other words. The text of a message is searched once you have opened or downloaded it."
      />
    );
  }

  return (
    <List
      testID="search-results"
      data={error ? [] : headers}
      keyExtractor={({ id }) => String(id)}
      ListHeaderComponent={
        headers.length > 0 && !error ? <SectionLabel>{summary}</SectionLabel> : null
      }
      ListFooterComponent={
        hasMore ? (
          <Button label="Show older results" variant="secondary" onPress={loadMore} />
        ) : null
      }
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item: header }) => <ArticleCard header={header} searchText={searchText} />}
    />
  );
}
