import { api } from './api';
import { pagedQuery } from './paging';

const weekStep = (build, step) =>
  build.mutation({
    query: ({ isoWeek, ...data }) => ({ url: `/weeks/${isoWeek}/${step}`, method: 'POST', data }),
    invalidatesTags: ['weeks', 'approvals', 'balances', 'reports'],
  });

// Entries are written through the device's queue (store/queue), so only reads of them are here.
export const {
  useGetWeekQuery,
  useGetWeeksInfiniteQuery,
  useGetLatestWeeksQuery,
  useGetRecentEntriesQuery,
  useSubmitWeekMutation,
  useWithdrawWeekMutation,
  useApproveWeekMutation,
  useRejectWeekMutation,
  useReopenWeekMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getWeek: build.query({
      query: ({ isoWeek, memberId }) => ({ url: `/weeks/${isoWeek}`, params: { memberId } }),
      providesTags: ['weeks'],
      extraOptions: { keepOffline: true },
    }),
    getWeeks: build.infiniteQuery({ ...pagedQuery('/weeks'), providesTags: ['weeks'] }),
    getLatestWeeks: build.query({
      query: () => '/weeks',
      providesTags: ['weeks'],
      extraOptions: { keepOffline: true },
    }),
    getRecentEntries: build.query({
      query: ({ memberId }) => ({ url: '/entries/recent', params: { memberId } }),
      providesTags: ['weeks'],
      extraOptions: { keepOffline: true },
    }),
    submitWeek: weekStep(build, 'submit'),
    withdrawWeek: weekStep(build, 'withdraw'),
    approveWeek: weekStep(build, 'approve'),
    rejectWeek: weekStep(build, 'reject'),
    reopenWeek: weekStep(build, 'reopen'),
  }),
});
