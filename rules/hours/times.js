// A time is an HH:mm string as a wall clock shows it.

export const DAY_MINUTES = 24 * 60;

export const minuteOfDay = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The time so many minutes after midnight. It wraps round in both directions. */
export function timeOf(minutes) {
  const minute = ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
  return [Math.floor(minute / 60), minute % 60].map(part => `${part}`.padStart(2, '0')).join(':');
}

/**
 * Places a date and time on a line of minutes along which the clocks never change. Devices count
 * with this; the server hands the rules a `minuteAt` that knows the organization's time zone.
 */
export const wallMinuteAt = (date, time) => Date.parse(date) / 60_000 + minuteOfDay(time);
