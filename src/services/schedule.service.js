import { api } from './api';
import { getFrom } from './calls';

export const { useGetScheduleQuery } = api.injectEndpoints({
  endpoints: build => ({
    getSchedule: build.query({
      query: getFrom('/schedule'),
      providesTags: ['holidays', 'members', 'me'],
      extraOptions: { keepOffline: true },
    }),
  }),
});
