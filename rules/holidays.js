import { monthOf, yearOf } from './dates.js';

// From October on, people book next year's leave.
const LOOKS_AHEAD_FROM_MONTH = 10;

/** The year that an admin should fill a calendar for, given its latest holiday, or null. */
export function yearToFill(lastHoliday, today) {
  const year = yearOf(today);
  if (lastHoliday && yearOf(lastHoliday) > year) return null;
  if (monthOf(today) >= LOOKS_AHEAD_FROM_MONTH) return year + 1;
  if (!lastHoliday || yearOf(lastHoliday) < year) return year;
  return lastHoliday < today ? year + 1 : null;
}
