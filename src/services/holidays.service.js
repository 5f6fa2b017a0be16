import { api } from './api';
import { getFrom, postTo } from './calls';
import { pagedQuery } from './paging';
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
      query: getFrom('/holiday-calendars'),
      providesTags: ['holidays'],
    }),
    saveHolidayCalendar: build.mutation(savingAt('/holiday-calendars')),
    deleteHolidayCalendar: build.mutation(deletingAt('/holiday-calendars')),
    getHolidays: build.infiniteQuery({ ...pagedQuery('/holidays'), providesTags: ['holidays'] }),
    getHolidayCountries: build.query({ query: () => '/holidays/countries' }),
    getHolidaySuggestions: build.query({ query: getFrom('/holidays/suggestions') }),
    saveHoliday: build.mutation(savingAt('/holidays')),
    addHolidays: build.mutation(sweepingChange(postTo('/holidays/batch'))),
    deleteHoliday: build.mutation(deletingAt('/holidays')),
  }),
});
