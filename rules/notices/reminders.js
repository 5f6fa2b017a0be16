import { addDays, nextDay } from '../dates.js';
import { HALVES, workingMinutesOn } from '../schedule.js';

const WORKING_DAYS_OF_GRACE = 2;
const REMINDING_HOURS = { from: 8, until: 18 };

/** Reminders go out in the daytime of the organization's time zone. */
export const isRemindingHour = hour => hour >= REMINDING_HOURS.from && hour < REMINDING_HOURS.until;

/**
 * Whether something sent on a date, so many whole days ago, has waited two of the reviewer's
 * working days. Sent on Friday at 11, it has from Tuesday at 11.
 */
export function hasWaitedTooLong(schedule, { sentOn, wholeDaysAgo }) {
  const last = addDays(sentOn, wholeDaysAgo);
  let workingDates = 0;
  for (let date = sentOn; date <= last; date = nextDay(date)) {
    const minutes = workingMinutesOn(schedule, date);
    if (HALVES.some(half => minutes[half])) workingDates++;
    // The first and the last date make one day between them.
    if (workingDates > WORKING_DAYS_OF_GRACE) return true;
  }
  return false;
}
