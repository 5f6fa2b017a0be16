import { api, pagedQuery } from './api';
import { postTo } from './postTo';
import { deletingAt, savingAt, sweepingChange } from './sweepingChange';

export const {
  useGetHolidayCalendarsQuery,
  useSaveHolidayCalendarMutation,
  useDeleteHolidayCalendarMutation,
  useGetHolidaysInfiniteQuery,
  useGetHolidayCountriesQuery,
  useGetHolidaySuggestionsQuery,
  useSaveHolidayMutation,
  useAddHolidaysMutation,
  useDeleteHolidayMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getHolidayCalendars: build.query({
      query: params => ({ url: '/holiday-calendars', params }),
      providesTags: ['holidays'],
    }),
    saveHolidayCalendar: build.mutation(savingAt('/holiday-calendars')),
    deleteHolidayCalendar: build.mutation(deletingAt('/holiday-calendars')),
    getHolidays: build.infiniteQuery({ ...pagedQuery('/holidays'), providesTags: ['holidays'] }),
    getHolidayCountries: build.query({ query: () => '/holidays/countries' }),
    getHolidaySuggestions: build.query({
      query: params => ({ url: '/holidays/suggestions', params }),
    }),
    saveHoliday: build.mutation(savingAt('/holidays')),
    addHolidays: build.mutation(sweepingChange(postTo('/holidays/batch'))),
    deleteHoliday: build.mutation(deletingAt('/holidays')),
  }),
});
