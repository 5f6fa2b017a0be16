// Dates are YYYY-MM-DD strings and all arithmetic is in UTC, so no time zone can shift one.
// They sort and compare as plain strings.

const DAY_MS = 86_400_000;
const REMEMBERED_DAYS = 20_000;

const dayNumber = date => Date.parse(date) / DAY_MS;
const twoDigits = number => (number < 10 ? `0${number}` : number);

// Several times quicker than toISOString.
function fromDayNumber(day) {
  const date = new Date(day * DAY_MS);
  const month = twoDigits(date.getUTCMonth() + 1);
  return `${date.getUTCFullYear()}-${month}-${twoDigits(date.getUTCDate())}`;
}

// Reports and balances walk the same few thousand dates over and over.
const remembered = new Map();

function factsOf(date) {
  let facts = remembered.get(date);
  if (!facts) {
    if (remembered.size >= REMEMBERED_DAYS) remembered.clear();
    facts = { weekday: new Date(date).getUTCDay() || 7, next: addDays(date, 1) };
    remembered.set(date, facts);
  }
  return facts;
}

/** Months and days past their range roll over, so day 0 is the last day of the month before. */
export const dateOf = (year, month, day) => fromDayNumber(Date.UTC(year, month - 1, day) / DAY_MS);

export const yearOf = date => Number(date.slice(0, 4));
export const monthOf = date => Number(date.slice(5, 7));
export const dayOf = date => Number(date.slice(8, 10));

export const isDate = text =>
  /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) &&
  dateOf(yearOf(text), monthOf(text), dayOf(text)) === text;

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = date => factsOf(date).weekday;
export const nextDay = date => factsOf(date).next;
export const addDays = (date, days) => fromDayNumber(dayNumber(date) + days);

/** How many dates lie from `from` through `to`, both included. */
export const countDates = (from, to) => dayNumber(to) - dayNumber(from) + 1;

export function eachDate(from, to) {
  const dates = [];
  for (let date = from; date <= to; date = nextDay(date)) dates.push(date);
  return dates;
}

export const firstOfMonth = (date, monthsLater = 0) =>
  dateOf(yearOf(date), monthOf(date) + monthsLater, 1);
export const lastOfMonth = (date, monthsLater = 0) =>
  dateOf(yearOf(date), monthOf(date) + monthsLater + 1, 0);

/** A missing date sets no bound. */
export const earlier = (a, b) => (!a || (b && b < a) ? b : a);
export const later = (a, b) => (!a || (b && b > a) ? b : a);

/** The last of a list of `{from}` periods, in date order, that has begun by the date. */
export function periodOn(periods, date) {
  for (let index = periods.length - 1; index >= 0; index--) {
    if (periods[index].from <= date) return periods[index];
  }
  return undefined;
}

export const mondayOf = date => addDays(date, 1 - weekdayOf(date));

export const sundayOf = date => addDays(date, 7 - weekdayOf(date));

export function isoWeekOf(date) {
  const thursday = addDays(date, 4 - weekdayOf(date));
  const week = Math.ceil(countDates(dateOf(yearOf(thursday), 1, 1), thursday) / 7);
  return `${yearOf(thursday)}-W${twoDigits(week)}`;
}

/** The Monday and Sunday of an ISO week such as 2026-W53. */
export function weekRange(isoWeek) {
  const firstMonday = mondayOf(dateOf(yearOf(isoWeek), 1, 4));
  const from = addDays(firstMonday, (Number(isoWeek.slice(6)) - 1) * 7);
  return { from, to: sundayOf(from) };
}

export const isIsoWeek = text =>
  /^(19|20|21)\d\d-W\d\d$/.test(text) && isoWeekOf(weekRange(text).from) === text;

export const addWeeks = (isoWeek, weeks) => isoWeekOf(addDays(weekRange(isoWeek).from, weeks * 7));
