import { toHours } from '../amounts.js';
import { inStartOrder, measureEntry } from './entries.js';

/** A date's overtime, against the organization's daily minutes on that date. */
export const overtimeOf = (workedMinutes, dailyMinutes) =>
  Math.max(0, workedMinutes - dailyMinutes);

/**
 * One date's entries in order, each with its hours and its share of the overtime, which falls on
 * the latest. An entry that the server has measured keeps its `minutes`.
 */
export function withOvertime(entries, dailyMinutes) {
  let worked = 0;
  return inStartOrder(entries).map(entry => {
    const minutes = entry.minutes ?? measureEntry(entry).minutes;
    worked += minutes;
    const overtimeMinutes = Math.min(minutes, overtimeOf(worked, dailyMinutes));
    return {
      ...entry,
      minutes,
      overtimeMinutes,
      hours: toHours(minutes),
      overtimeHours: toHours(overtimeMinutes),
    };
  });
}
