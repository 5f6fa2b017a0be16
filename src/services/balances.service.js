import { api } from './api';
import { getFrom, postTo } from './calls';

const reading = query => ({
  query,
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
    getBalances: build.query(reading(getFrom('/balances'))),
    getBalance: build.query(
      reading(({ leaveTypeId, ...params }) => ({ url: `/balances/${leaveTypeId}`, params })),
    ),
    getTimeBank: build.query(reading(getFrom('/time-bank'))),
    setAllowance: build.mutation({
      query: ({ memberId, ...data }) => ({
        url: `/members/${memberId}/allowances`,
        method: 'PUT',
        data,
      }),
      invalidatesTags: CHANGES,
    }),
    addAdjustment: build.mutation({ query: postTo('/adjustments'), invalidatesTags: CHANGES }),
    reverseAdjustment: build.mutation({
      query: id => ({ url: `/adjustments/${id}/reverse`, method: 'POST' }),
      invalidatesTags: CHANGES,
    }),
  }),
});
