import { LIVE_STATUSES } from '@awaybook/rules/requests/states';
import { api, SHOWS_REQUESTS } from './api';
import { deleteFrom, postTo } from './calls';
import { pagedQuery } from './paging';

const READING = { providesTags: ['requests'], extraOptions: { keepOffline: true } };

const asShown = request => ({ expectedStatus: request.status, expectedVersion: request.version });

/** Takes `{request, …fields}`. `seenOf` tells the server what was on the screen. */
const step = (name, seenOf = () => ({})) => ({
  query: ({ request, ...fields }) => ({
    url: `/requests/${request.id}/${name}`,
    method: 'POST',
    data: { ...seenOf(request), ...fields },
  }),
  invalidatesTags: SHOWS_REQUESTS,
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
      query: postTo('/requests/preview'),
      providesTags: ['requests', 'balances', 'calendar'],
      keepUnusedDataFor: 0,
    }),
    createRequest: build.mutation({ query: postTo('/requests'), invalidatesTags: SHOWS_REQUESTS }),
    deleteRequest: build.mutation({
      query: deleteFrom('/requests'),
      invalidatesTags: SHOWS_REQUESTS,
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
