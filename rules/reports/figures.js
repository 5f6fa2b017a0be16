import { sumOf, toHours } from '../amounts.js';
import { countedDays } from '../coverage.js';
import { overtimeOf } from '../hours/overtime.js';
import { HALVES, workWeekOn } from '../schedule.js';

function workedDays(entries) {
  const days = [];
  let day;
  for (const { date, minutes, atHome } of entries) {
    if (date !== day?.date) days.push((day = { date, minutes: 0, homeMinutes: 0 }));
    day.minutes += minutes;
    if (atHome) day.homeMinutes += minutes;
  }
  return days;
}

/**
 * One person's days and minutes in a range. `entries` are their finished ones in it, by date,
 * as [{ date, minutes, atHome, approved }], and `when` is { from, to, today }.
 */
export function countRange({ schedule, records, entries }, when) {
  const count = {
    leaveDays: {},
    sickDays: 0,
    homeDays: 0,
    minutes: 0,
    overtimeMinutes: 0,
    unapprovedMinutes: sumOf(entries, entry => (entry.approved ? 0 : entry.minutes)),
  };

  const booked = countedDays(schedule, records, when);
  const bookedButWorked = new Set();
  for (const { date, minutes, homeMinutes } of workedDays(entries)) {
    if (booked.has(date)) bookedButWorked.add(date);
    count.minutes += minutes;
    count.overtimeMinutes += overtimeOf(minutes, workWeekOn(schedule, date).dailyMinutes);
    if (homeMinutes) count.homeDays += homeMinutes === minutes ? 1 : 0.5;
  }

  for (const day of booked.values()) {
    for (const half of HALVES) {
      const { kind, leaveTypeId: type } = day[half] ?? {};
      if (kind === 'leave') count.leaveDays[type] = (count.leaveDays[type] ?? 0) + 0.5;
      if (kind === 'sick') count.sickDays += 0.5;
      // Logged hours say where someone really worked; a booked home day counts only without any.
      if (kind === 'wfh' && !bookedButWorked.has(day.date)) count.homeDays += 0.5;
    }
  }
  return count;
}

/** The figures shown for one person's count, or for several. Hours are rounded after adding up. */
export function figuresOf(counts, leaveTypes) {
  const total = key => sumOf(counts, count => count[key]);
  const daysOfType = ({ id }) => [id, sumOf(counts, count => count.leaveDays[id] ?? 0)];
  return {
    leaveDays: Object.fromEntries(leaveTypes.map(daysOfType)),
    sickDays: total('sickDays'),
    homeDays: total('homeDays'),
    hours: toHours(total('minutes')),
    overtimeHours: toHours(total('overtimeMinutes')),
    unapprovedHours: toHours(total('unapprovedMinutes')),
  };
}
