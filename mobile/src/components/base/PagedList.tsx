import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { FlatListProps } from 'react-native';
import { LoadingState } from './EmptyState';
import { ItemList } from './ItemList';
import { QueryFallback } from './QueryFallback';

/** An ItemList for an infinite query, with pull-to-refresh and loading of the next page. */
export function PagedList<Item>({
  query,
  ...listProps
}: FlatListProps<Item> & { query: UseInfiniteQueryResult }) {
  const [isPulled, setIsPulled] = useState(false);
  if (!query.data) return <QueryFallback query={query} />;

  async function refreshList() {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <ItemList
      {...listProps}
      refreshing={isPulled && query.isFetching}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
    />
  );
}
