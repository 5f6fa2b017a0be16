import { LIVE_STATUSES } from '@awaybook/rules/requests/states';
import { api, pagedQuery } from './api';

const CHANGES = ['requests', 'balances', 'weeks', 'approvals', 'calendar', 'reports'];
const READING = { providesTags: ['requests'], extraOptions: { keepOffline: true } };

const asShown = request => ({ expectedStatus: request.status, expectedVersion: request.version });

/** Takes `{request, …fields}`. `seenOf` tells the server what was on the screen. */
const step = (name, seenOf = () => ({})) => ({
  query: ({ request, ...fields }) => ({
    url: `/requests/${request.id}/${name}`,
    method: 'POST',
    data: { ...seenOf(request), ...fields },
  }),
  invalidatesTags: CHANGES,
});

export const {
  useGetRequestsInfiniteQuery,
  useGetCurrentRequestsQuery,
  useGetUnattendedSicknessQuery,
  useGetBookingsQuery,
  useGetRequestQuery,
  usePreviewRequestQuery,
  useCreateRequestMutation,
  useDeleteRequestMutation,
  useApproveRequestMutation,
  useRejectRequestMutation,
  useCancelRequestMutation,
  useWithdrawCancellationMutation,
  useMarkRecoveredMutation,
  useExtendSicknessMutation,
  useGiveBackMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getRequests: build.infiniteQuery({ ...pagedQuery('/requests'), ...READING }),
    getCurrentRequests: build.query({
      query: memberId => ({ url: '/requests', params: { memberId, current: true } }),
      ...READING,
    }),
    getUnattendedSickness: build.query({
      query: () => '/requests/unattended-sickness',
      providesTags: ['requests', 'members'],
    }),
    getBookings: build.query({
      query: ({ memberId, from, to }) => ({
        url: '/requests',
        params: { memberId, from, to, status: LIVE_STATUSES.join(), limit: 200 },
      }),
      ...READING,
    }),
    getRequest: build.query({ query: id => `/requests/${encodeURIComponent(id)}`, ...READING }),
    previewRequest: build.query({
      query: data => ({ url: '/requests/preview', method: 'POST', data }),
      providesTags: ['requests', 'balances', 'calendar'],
      keepUnusedDataFor: 0,
    }),
    createRequest: build.mutation({
      query: data => ({ url: '/requests', method: 'POST', data }),
      invalidatesTags: CHANGES,
    }),
    deleteRequest: build.mutation({
      query: id => ({ url: `/requests/${id}`, method: 'DELETE' }),
      invalidatesTags: CHANGES,
    }),
    approveRequest: build.mutation(step('approve', asShown)),
    rejectRequest: build.mutation(step('reject', asShown)),
    cancelRequest: build.mutation(step('cancel', asShown)),
    withdrawCancellation: build.mutation(step('withdraw', asShown)),
    markRecovered: build.mutation(step('recover')),
    extendSickness: build.mutation(step('extend')),
    giveBack: build.mutation(step('give-back', request => ({ halves: request.giveBack.halves }))),
  }),
});
