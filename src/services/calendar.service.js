import { api } from './api';
import { getFrom } from './calls';

const readCalendar = { query: getFrom('/calendar'), providesTags: ['calendar'] };

export const { useGetCalendarQuery, useGetAwayTodayQuery } = api.injectEndpoints({
  endpoints: build => ({
    getCalendar: build.query(readCalendar),
    getAwayToday: build.query({ ...readCalendar, extraOptions: { keepOffline: true } }),
  }),
});
