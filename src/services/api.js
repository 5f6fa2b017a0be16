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

/** The tags of everything in which a request shows or counts. */
export const SHOWS_REQUESTS = ['requests', 'balances', 'weeks', 'approvals', 'calendar', 'reports'];

export const readEverythingAgain = () => api.util.invalidateTags(LIVE_KINDS);

/** A query hook's options, under which reading the same answer again draws nothing. */
export const ONLY_NEWS = {
  selectFromResult: ({ currentData, error, isFetching }) => ({
    currentData,
    error,
    isFetching: Boolean(error) && isFetching,
  }),
};
