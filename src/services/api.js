import { LIVE_KINDS } from '@awaybook/rules/liveKinds';
import { createApi } from '@reduxjs/toolkit/query/react';
import { callServer } from './callServer';
import { readOrRecall } from './lastKnown';

function baseQuery(request, { dispatch, signal, type }, { keepOffline } = {}) {
  const config = {
    signal,
    isQuery: type === 'query',
    ...(typeof request === 'string' ? { url: request } : request),
  };
  return dispatch(keepOffline ? readOrRecall(config) : callServer(config));
}

/** Each subject's service adds its endpoints. Tags are the kinds that live updates name. */
export const api = createApi({ baseQuery, tagTypes: LIVE_KINDS, endpoints: () => ({}) });

export const readEverythingAgain = () => api.util.invalidateTags(LIVE_KINDS);

/** The body of an infinite query over a `{items, nextCursor}` list; its argument is the params. */
export const pagedQuery = url => ({
  query: ({ queryArg, pageParam }) => ({
    url,
    params: { ...queryArg, cursor: pageParam || undefined },
  }),
  infiniteQueryOptions: { initialPageParam: '', getNextPageParam: page => page.nextCursor },
});

export const itemsOf = data => data?.pages.flatMap(page => page.items) ?? [];
