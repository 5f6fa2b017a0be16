import { api, pagedQuery } from './api';

export const {
  useGetApprovalsInfiniteQuery,
  useGetWaitingCountQuery,
  useGetPastDecisionsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getApprovals: build.infiniteQuery({ ...pagedQuery('/approvals'), providesTags: ['approvals'] }),
    getWaitingCount: build.query({ query: () => '/approvals/count', providesTags: ['approvals'] }),
    getPastDecisions: build.infiniteQuery({
      ...pagedQuery('/approvals/decided'),
      providesTags: ['approvals'],
    }),
  }),
});
