import { withOvertime } from '@awaybook/rules/hours/overtime';
import { workWeekOn } from '@awaybook/rules/schedule';
import { loadSchedule } from '../schedules/schedules.js';
import { entriesOn } from './queries.js';

/** A stored entry with its hours and its share of the day's overtime. */
export async function presentEntry(ctx, { id, memberId, date }) {
  const [entries, schedule] = await Promise.all([
    entriesOn(ctx, memberId, date),
    loadSchedule(ctx, memberId, { from: date, to: date }),
  ]);
  const { dailyMinutes } = workWeekOn(schedule, date);
  return withOvertime(entries, dailyMinutes).find(entry => entry.id === id);
}
