import { api } from './api';

export const { useGetScheduleQuery } = api.injectEndpoints({
  endpoints: build => ({
    getSchedule: build.query({
      query: params => ({ url: '/schedule', params }),
      providesTags: ['holidays', 'members', 'me'],
      extraOptions: { keepOffline: true },
    }),
  }),
});
