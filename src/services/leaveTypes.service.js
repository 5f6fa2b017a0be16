import { api, SHOWS_REQUESTS } from './api';
import { deleteFrom, saveTo } from './calls';

const CHANGES = ['leaveTypes', ...SHOWS_REQUESTS];

export const { useGetLeaveTypesQuery, useSaveLeaveTypeMutation, useDeleteLeaveTypeMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      getLeaveTypes: build.query({
        query: () => '/leave-types',
        providesTags: ['leaveTypes'],
        extraOptions: { keepOffline: true },
      }),
      saveLeaveType: build.mutation({ query: saveTo('/leave-types'), invalidatesTags: CHANGES }),
      deleteLeaveType: build.mutation({
        query: deleteFrom('/leave-types'),
        invalidatesTags: CHANGES,
      }),
    }),
  });
