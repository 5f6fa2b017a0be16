import { DAY_MINUTES, wallMinuteAt } from '@awaybook/rules/hours/times';
import { tzOffset } from '@date-fns/tz';

/**
 * Makes the `minuteAt` (see rules/hours/times.js) of a time zone. It goes by offsets alone, because
 * parsing a repeated time with the library gives an answer that depends on the process's own zone.
 */
export const minutesIn = timeZone => (date, time) => {
  const offsetAt = minute => tzOffset(timeZone, new Date(minute * 60_000));
  const wall = wallMinuteAt(date, time);
  const before = offsetAt(wall - DAY_MINUTES);
  const after = offsetAt(wall + DAY_MINUTES);
  if (before === after) return wall - before;

  // The earlier offset takes the first of a repeated time, and moves a skipped one forward.
  const holds = offset => offsetAt(wall - offset) === offset;
  return wall - (holds(after) && !holds(before) ? after : before);
};
