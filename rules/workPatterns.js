// Work patterns as people read and edit them: [{ weekday, hours, part }], in weekday order.
import { sumOf, toHours, toHundredths, toMinutes } from './amounts.js';
import { formatHours, weekdayName } from './format.js';

export const PART_NAMES = { full: 'Full day', morning: 'Morning', afternoon: 'Afternoon' };

export const daysOfWorkWeek = ({ workDays, dailyHours }) =>
  workDays.map(weekday => ({ weekday, hours: dailyHours, part: 'full' }));

const halvesIn = part => (part === 'full' ? 2 : 1);

export const daysAWeek = days => sumOf(days, day => halvesIn(day.part)) / 2;

/** Going from a full day to a half halves the hours, and going back doubles them. */
export const withPart = (day, part) => ({
  ...day,
  part,
  hours: day.hours && Math.min(24, toHundredths((day.hours * halvesIn(part)) / halvesIn(day.part))),
});

/** Full days that follow each other make one run. */
function runsOf(days) {
  const runs = [];
  for (const day of days) {
    const last = runs.at(-1)?.at(-1);
    const follows =
      last?.weekday === day.weekday - 1 && last.part === 'full' && day.part === 'full';
    if (follows) runs.at(-1).push(day);
    else runs.push([day]);
  }
  return runs;
}

const nameOf = ({ weekday, part }) =>
  weekdayName(weekday, 'EEE') + (part === 'full' ? '' : ` ${part}`);

/** "Mon to Thu" or "Mon, Tue, Wed morning" */
export const describeDays = days =>
  runsOf(days)
    .flatMap(run =>
      run.length > 2 ? `${nameOf(run[0])} to ${nameOf(run.at(-1))}` : run.map(nameOf),
    )
    .join(', ');

/** "Mon to Thu · 32 h a week" */
export const describePattern = days =>
  `${describeDays(days)} · ${formatHours(
    toHours(sumOf(days, day => toMinutes(day.hours))),
  )} a week`;
