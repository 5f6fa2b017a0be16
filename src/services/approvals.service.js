import { api, SHOWS_REQUESTS } from './api';
import { getFrom, postTo } from './calls';
import { pagedQuery } from './paging';

// An item shows its owner's balance and who else is out, which change without it.
const SHOWN_IN_QUEUE = ['approvals', 'balances', 'teams'];

export const {
  useGetApprovalsInfiniteQuery,
  useGetWaitingCountQuery,
  useGetPastDecisionsInfiniteQuery,
  useApproveSeveralMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getApprovals: build.infiniteQuery({
      ...pagedQuery('/approvals'),
      providesTags: SHOWN_IN_QUEUE,
    }),
    getWaitingCount: build.query({
      query: getFrom('/approvals/count'),
      providesTags: ['approvals'],
    }),
    getPastDecisions: build.infiniteQuery({
      ...pagedQuery('/approvals/decided'),
      providesTags: ['approvals'],
    }),
    approveSeveral: build.mutation({
      query: postTo('/approvals/approve'),
      invalidatesTags: SHOWS_REQUESTS,
    }),
  }),
});
