/** The body of an infinite query over a `{items, nextCursor}` list; its argument is the params. */
export const pagedQuery = url => ({
  query: ({ queryArg, pageParam }) => ({
    url,
    params: { ...queryArg, cursor: pageParam || undefined },
  }),
  infiniteQueryOptions: { initialPageParam: '', getNextPageParam: page => page.nextCursor },
});

export const itemsOf = data => data?.pages.flatMap(page => page.items) ?? [];

/** What a PagedList takes from an infinite query. */
export const pagingOf = query => ({
  items: itemsOf(query.data),
  hasMore: query.hasNextPage,
  loadingMore: query.isFetchingNextPage,
  onMore: query.fetchNextPage,
  onRefresh: query.refetch,
});
