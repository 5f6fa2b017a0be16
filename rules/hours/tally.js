import { sumOf, toHours } from '../amounts.js';
import { groupBy } from '../lists.js';
import { overtimeOf, withOvertime } from './overtime.js';
import { targetOf } from './targets.js';

/**
 * Adds up planned days (see targets.js) and the entries that fall on them. The server's answer and
 * a device's view of its unsent entries both come from here, so they agree.
 */
export function tallyWeek(plannedDays, anyEntries) {
  const entriesByDate = groupBy(anyEntries, entry => entry.date);
  const entries = [];
  const days = plannedDays.map(day => {
    const ofDay = withOvertime(entriesByDate.get(day.date) ?? [], day.dailyMinutes);
    entries.push(...ofDay);
    const worked = sumOf(ofDay, entry => entry.minutes);
    return {
      ...day,
      workedMinutes: worked,
      targetMinutes: targetOf(day, worked),
      overtimeMinutes: overtimeOf(worked, day.dailyMinutes),
    };
  });

  const workedMinutes = sumOf(days, day => day.workedMinutes);
  const targetMinutes = sumOf(days, day => day.targetMinutes);
  const overtimeMinutes = sumOf(days, day => day.overtimeMinutes);
  return {
    totalHours: toHours(workedMinutes),
    targetHours: toHours(targetMinutes),
    overtimeHours: toHours(overtimeMinutes),
    workedMinutes,
    targetMinutes,
    overtimeMinutes,
    days,
    entries,
  };
}
