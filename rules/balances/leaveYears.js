// A leave year starts on the first of a month and is named by the year in which it starts.
import { dateOf, monthOf, yearOf } from '../dates.js';
import { assertNearYear } from '../limits.js';

export const leaveYearOf = (date, startMonth) =>
  yearOf(date) - (monthOf(date) < startMonth ? 1 : 0);

// Each balance asks for several, and there are only so many.
const ranges = new Map();

export function leaveYearRange(year, startMonth) {
  const key = year * 12 + startMonth;
  if (!ranges.has(key)) {
    const range = { from: dateOf(year, startMonth, 1), to: dateOf(year + 1, startMonth, 0) };
    ranges.set(key, Object.freeze(range));
  }
  return ranges.get(key);
}

/** "2027", or "2027/28" for a year that does not start in January. */
export const leaveYearName = (year, startMonth) =>
  startMonth === 1 ? String(year) : `${year}/${String(year + 1).slice(2)}`;

/** The leave year named at `field`, or the current one where none is. */
export function leaveYearOrCurrent(year, { field, today, startMonth }) {
  const current = leaveYearOf(today, startMonth);
  if (year === undefined) return current;
  assertNearYear(year, current, field);
  return year;
}
