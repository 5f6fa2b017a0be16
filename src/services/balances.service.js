import { api } from './api';

const reading = url => ({
  query: ({ leaveTypeId, ...params } = {}) => ({ url: url(leaveTypeId), params }),
  providesTags: ['balances'],
  extraOptions: { keepOffline: true },
});

const CHANGES = ['balances', 'approvals', 'leaveTypes'];

export const {
  useGetBalancesQuery,
  useGetBalanceQuery,
  useGetTimeBankQuery,
  useSetAllowanceMutation,
  useAddAdjustmentMutation,
  useReverseAdjustmentMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getBalances: build.query(reading(() => '/balances')),
    getBalance: build.query(reading(leaveTypeId => `/balances/${leaveTypeId}`)),
    getTimeBank: build.query(reading(() => '/time-bank')),
    setAllowance: build.mutation({
      query: ({ memberId, ...data }) => ({
        url: `/members/${memberId}/allowances`,
        method: 'PUT',
        data,
      }),
      invalidatesTags: CHANGES,
    }),
    addAdjustment: build.mutation({
      query: data => ({ url: '/adjustments', method: 'POST', data }),
      invalidatesTags: CHANGES,
    }),
    reverseAdjustment: build.mutation({
      query: id => ({ url: `/adjustments/${id}/reverse`, method: 'POST' }),
      invalidatesTags: CHANGES,
    }),
  }),
});
