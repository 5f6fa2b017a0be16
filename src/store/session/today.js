import { addDays } from '@awaybook/rules/dates';

const DAY_MS = 24 * 60 * 60 * 1000;

// The server says how long the organization's day still lasts. Counting that down needs neither a
// time zone nor a correctly set clock on the device.

export const withDayEnd = ({ secondsLeftToday, ...me }, now) => ({
  ...me,
  todayEndsAt: now + secondsLeftToday * 1000,
});

/** Moves `today` on by the midnights that have passed since the server was last heard. */
export function asOf(me, now) {
  if (!(now >= me.todayEndsAt)) return me;
  const days = Math.floor((now - me.todayEndsAt) / DAY_MS) + 1;
  return { ...me, today: addDays(me.today, days), todayEndsAt: me.todayEndsAt + days * DAY_MS };
}
