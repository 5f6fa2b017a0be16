import { api } from './api';

const readCalendar = {
  query: params => ({ url: '/calendar', params }),
  providesTags: ['calendar'],
};

export const { useGetCalendarQuery, useGetAwayTodayQuery } = api.injectEndpoints({
  endpoints: build => ({
    getCalendar: build.query(readCalendar),
    getAwayToday: build.query({ ...readCalendar, extraOptions: { keepOffline: true } }),
  }),
});
