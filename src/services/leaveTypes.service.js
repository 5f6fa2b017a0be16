import { api } from './api';

const CHANGES = ['leaveTypes', 'balances', 'requests', 'approvals', 'calendar', 'reports'];

export const {
  useGetLeaveTypesQuery,
  useAddLeaveTypeMutation,
  useChangeLeaveTypeMutation,
  useDeleteLeaveTypeMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getLeaveTypes: build.query({
      query: () => '/leave-types',
      providesTags: ['leaveTypes'],
      extraOptions: { keepOffline: true },
    }),
    addLeaveType: build.mutation({
      query: data => ({ url: '/leave-types', method: 'POST', data }),
      invalidatesTags: CHANGES,
    }),
    changeLeaveType: build.mutation({
      query: ({ id, ...data }) => ({ url: `/leave-types/${id}`, method: 'PATCH', data }),
      invalidatesTags: CHANGES,
    }),
    deleteLeaveType: build.mutation({
      query: id => ({ url: `/leave-types/${id}`, method: 'DELETE' }),
      invalidatesTags: CHANGES,
    }),
  }),
});
