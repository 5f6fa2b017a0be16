import { tz, tzOffset } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';

export const systemClock = { now: () => new Date() };

/** The date that a time zone's calendars show at an instant. */
export const dateIn = (timeZone, instant) =>
  new Date(instant.getTime() + tzOffset(timeZone, instant) * 60_000).toISOString().slice(0, 10);

export const minutesAfter = (instant, minutes) => new Date(instant.getTime() + minutes * 60_000);
export const daysAfter = (instant, days) => minutesAfter(instant, days * 24 * 60);

export const secondsLeftInDay = (timeZone, instant) =>
  Math.ceil((endOfDay(instant, { in: tz(timeZone) }) - instant + 1) / 1000);
