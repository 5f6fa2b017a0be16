// Which halves of a date a member works. Balances, targets, calendar and reports all start here.
//
// A schedule is { startDate, endDate, gaps, workWeeks, patterns, calendars }, its lists by date:
//   gaps       [{ from, to }]  when someone who came back was not employed; most have none
//   workWeeks  [{ from, workDays, dailyMinutes }]  the organization's; the first covers all before
//   patterns   [{ from, days: [{ weekday, minutes, part }] }]  null days follow the work week
//   calendars  [{ from, holidays: Map(date → { name, part }) }]
import { addDays, earlier, later, nextDay, periodOn, weekdayOf } from './dates.js';

/** The start of what has held from the first: no date that Awaybook takes is earlier. */
export const BEGINNING = '1900-01-01';

export const HALVES = ['morning', 'afternoon'];
export const PARTS = ['full', ...HALVES];

export const partIncludes = (part, half) => part === 'full' || part === half;

/** The name for the halves that are set, or null for neither. */
export function partOf(morning, afternoon) {
  if (morning) return afternoon ? 'full' : 'morning';
  return afternoon ? 'afternoon' : null;
}

export const workWeekOn = ({ workWeeks }, date) => periodOn(workWeeks, date) ?? workWeeks[0];

export const holidayOn = (schedule, date) => periodOn(schedule.calendars, date)?.holidays.get(date);

export const isEmployedOn = ({ startDate, endDate, gaps }, date) =>
  (!startDate || startDate <= date) &&
  (!endDate || date <= endDate) &&
  !gaps?.some(({ from, to }) => from <= date && date <= to);

/** The stretches of a range in which the member is employed, in order: [{ from, to }]. */
export function employedWithin({ startDate, endDate, gaps }, range) {
  const starts = [startDate, ...(gaps ?? []).map(gap => nextDay(gap.to))];
  const ends = [...(gaps ?? []).map(gap => addDays(gap.from, -1)), endDate];
  return starts
    .map((start, index) => ({
      from: later(range.from, later(startDate, start)),
      to: earlier(range.to, earlier(endDate, ends[index])),
    }))
    .filter(({ from, to }) => from <= to);
}

const patternsOfWorkWeeks = new WeakMap();

function asPattern(workWeek) {
  if (!patternsOfWorkWeeks.has(workWeek)) {
    const { workDays, dailyMinutes: minutes } = workWeek;
    patternsOfWorkWeeks.set(
      workWeek,
      workDays.map(weekday => ({ weekday, minutes, part: 'full' })),
    );
  }
  return patternsOfWorkWeeks.get(workWeek);
}

/** The weekdays that the member works as of the date: [{ weekday, minutes, part }]. */
export const patternOn = (schedule, date) =>
  periodOn(schedule.patterns, date)?.days ?? asPattern(workWeekOn(schedule, date));

const DAY_OFF = Object.freeze({ morning: 0, afternoon: 0 });

/** The minutes to be worked in each half of the date. A half with none is not a working half. */
export function workingMinutesOn(schedule, date) {
  if (!isEmployedOn(schedule, date)) return DAY_OFF;
  const weekday = weekdayOf(date);
  const day = patternOn(schedule, date).find(each => each.weekday === weekday);
  if (!day) return DAY_OFF;

  const holidayPart = holidayOn(schedule, date)?.part;
  const works = half => partIncludes(day.part, half) && !partIncludes(holidayPart, half);
  const share = day.part === 'full' ? day.minutes / 2 : day.minutes;
  // An odd minute goes to the morning, so that the halves are whole minutes and add up.
  return {
    morning: works('morning') ? Math.ceil(share) : 0,
    afternoon: works('afternoon') ? Math.floor(share) : 0,
  };
}
