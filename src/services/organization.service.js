import { api } from './api';
import { postTo } from './calls';
import { sweepingChange } from './sweepingChange';

export const {
  useGetTimeZonesQuery,
  useGetFormerOrganizationQuery,
  useCreateOrganizationMutation,
  useGetOrganizationQuery,
  useChangeOrganizationMutation,
  useDeleteWorkWeekMutation,
  useGetSetupQuery,
  useDismissSetupMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getTimeZones: build.query({
      query: () => ({
        url: '/time-zones',
        params: { device: Intl.DateTimeFormat().resolvedOptions().timeZone },
      }),
    }),
    getFormerOrganization: build.query({
      query: () => '/organizations/former',
      providesTags: ['me'],
    }),
    createOrganization: build.mutation({
      query: postTo('/organizations'),
      invalidatesTags: ['me'],
    }),
    getOrganization: build.query({
      query: () => '/organization',
      providesTags: ['me', 'requests'],
    }),
    changeOrganization: build.mutation(
      sweepingChange(data => ({ url: '/organization', method: 'PATCH', data })),
    ),
    deleteWorkWeek: build.mutation(
      sweepingChange(({ from }) => ({ url: `/organization/work-weeks/${from}`, method: 'DELETE' })),
    ),
    getSetup: build.query({
      query: () => '/organization/setup',
      providesTags: ['me', 'leaveTypes', 'holidays', 'members'],
    }),
    dismissSetup: build.mutation({
      query: postTo('/organization/setup/dismiss'),
      invalidatesTags: ['me'],
    }),
  }),
});
