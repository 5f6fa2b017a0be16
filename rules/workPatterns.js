// Work patterns as people read and edit them: [{ weekday, hours, part }], in weekday order.
import { sumOf, toHours, toHundredths, toMinutes } from './amounts.js';
import { formatHours, weekdayName } from './format.js';
import { runsOf } from './lists.js';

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

const areFullDaysInARow = (previous, day) =>
  previous.weekday === day.weekday - 1 && previous.part === 'full' && day.part === 'full';

const nameOf = ({ weekday, part }) =>
  weekdayName(weekday, 'EEE') + (part === 'full' ? '' : ` ${part}`);

/** "Mon to Thu" or "Mon, Tue, Wed morning" */
const describeDays = days =>
  runsOf(days, areFullDaysInARow)
    .flatMap(run =>
      run.length > 2 ? `${nameOf(run[0])} to ${nameOf(run.at(-1))}` : run.map(nameOf),
    )
    .join(', ');

const hoursAWeek = days => toHours(sumOf(days, day => toMinutes(day.hours)));

/** "Mon to Thu · 32 h a week" */
export const describePattern = days =>
  `${describeDays(days)} · ${formatHours(hoursAWeek(days))} a week`;
