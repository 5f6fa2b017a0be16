import { coversHalf } from '@awaybook/rules/coverage';
import { HALVES, partIncludes } from '@awaybook/rules/schedule';
import { useMemo } from 'react';
import { useMe } from '../../../hooks/useMe';
import { useGetBookingsQuery } from '../../../services/requests.service';
import { useGetScheduleQuery } from '../../../services/schedule.service';
import { gridRange } from '../../../utils/months';

function bookingOn(bookings, { date, part }, half, today) {
  if (!partIncludes(part, half)) return undefined;
  const covering = bookings.filter(booking => coversHalf(booking, date, half, today));
  // Leave can be booked over a home day, so whatever else is there matters more.
  return covering.find(booking => booking.kind !== 'wfh') ?? covering[0];
}

/**
 * What is on each date of a month's grid for a member: Map(date → { date, part, holiday, bookings }),
 * where `part` names the working halves and `bookings` holds the morning's and the afternoon's.
 */
export function useMonthMarks(month, memberId) {
  const { today } = useMe();
  const range = { memberId, ...gridRange(month) };
  const days = useGetScheduleQuery(range).data?.items;
  const bookings = useGetBookingsQuery(range).data?.items;

  return useMemo(() => {
    const marksOf = day => ({
      ...day,
      bookings: HALVES.map(half => bookingOn(bookings ?? [], day, half, today)),
    });
    return new Map(days?.map(day => [day.date, marksOf(day)]));
  }, [days, bookings, today]);
}
