import { itemsOf } from './api';

/** What a PagedList takes from an infinite query. */
export const pagingOf = query => ({
  items: itemsOf(query.data),
  hasMore: query.hasNextPage,
  loadingMore: query.isFetchingNextPage,
  onMore: query.fetchNextPage,
  onRefresh: query.refetch,
});
