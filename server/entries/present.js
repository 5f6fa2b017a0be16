import { withOvertime } from '@awaybook/rules/hours/overtime';
import { workWeekOn } from '@awaybook/rules/schedule';
import { loadSchedule } from '../schedules/schedules.js';
import { entriesAround } from './queries.js';

/**
 * A stored entry with its hours and its share of the day's overtime. Pass the entries `around` it
 * where they have been read already.
 */
export async function presentEntry(ctx, entry, around = entriesAround(ctx, entry)) {
  const { id, memberId, date } = entry;
  const sameDay = (await around).filter(other => other.date === date && other.id !== id);
  const schedule = await loadSchedule(ctx, memberId, { from: date, to: date });
  const { dailyMinutes } = workWeekOn(schedule, date);
  return withOvertime([...sameDay, entry], dailyMinutes).find(each => each.id === id);
}
