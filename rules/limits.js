import { countDates, dateOf, dayOf, monthOf, yearOf } from './dates.js';
import { invalidField } from './errors/general.js';

export const LIMITS = {
  yearsFromToday: 10,
  requestYears: 3,
  reportYears: 5,
  calendarDays: 93,
  nameLength: 100,
  noteLength: 2000,
  jsonBytes: 100_000,
  importBytes: 5_000_000,
  importUnpackedBytes: 50_000_000,
  importRows: 10_000,
};

const addYears = (date, years) => dateOf(yearOf(date) + years, monthOf(date), dayOf(date));

/** The dates that Awaybook takes. */
export const reachFrom = today => ({
  from: addYears(today, -LIMITS.yearsFromToday),
  to: addYears(today, LIMITS.yearsFromToday),
});

/** Takes dates by field name, and skips those that are missing. */
export function assertNearToday(datesByField, today) {
  const { from, to } = reachFrom(today);
  for (const [field, date] of Object.entries(datesByField)) {
    if (date && (date < from || date > to)) {
      throw invalidField(field, `Pick a date within ${LIMITS.yearsFromToday} years of today.`);
    }
  }
}

export function assertNearYear(year, currentYear, field) {
  if (Math.abs(year - currentYear) > LIMITS.yearsFromToday) {
    throw invalidField(field, `Pick a year within ${LIMITS.yearsFromToday} years of this one.`);
  }
}

/** Refuses, at `field`, a range that runs backwards or is longer than `years` or `days`. */
export function assertRange({ from, to }, { field, years, days }) {
  if (to < from) throw invalidField(field, 'Pick an end on or after the start.');
  if (years ? to >= addYears(from, years) : countDates(from, to) > days) {
    throw invalidField(field, `Pick at most ${years ? `${years} years` : `${days} days`}.`);
  }
}
