import { groupBy, indexById } from '@awaybook/rules/lists';
import {
  useGetHolidayCalendarsQuery,
  useGetHolidaysInfiniteQuery,
} from '../../services/holidays.service';
import { itemsOf } from '../../services/paging';
import { gridRange } from '../../utils/months';

/** For a month's grid, `date => [{ name, part, calendar }]`: the holidays that only some have. */
export function useLocalHolidays(month) {
  const inUse = indexById(
    useGetHolidayCalendarsQuery().data?.items.filter(each => each.inUse) ?? [],
  );
  const { currentData } = useGetHolidaysInfiniteQuery(gridRange(month), { skip: inUse.size < 2 });
  const byDate = groupBy(
    itemsOf(currentData)
      .filter(({ calendarId }) => inUse.has(calendarId))
      .map(holiday => ({ ...holiday, calendar: inUse.get(holiday.calendarId).name })),
    holiday => holiday.date,
  );
  return date => (byDate.get(date)?.length < inUse.size ? byDate.get(date) : []);
}
