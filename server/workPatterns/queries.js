import { toHours } from '@awaybook/rules/amounts';
import { eachDate } from '@awaybook/rules/dates';
import { assertRange, LIMITS } from '@awaybook/rules/limits';
import { holidayOn, partOf, workingMinutesOn } from '@awaybook/rules/schedule';
import { memberToSee } from '../access/standing.js';
import { sql } from '../db/sql.js';
import { loadSchedule } from '../schedules/schedules.js';

export const presentPattern = ({ memberId, from, days }) => ({
  memberId,
  from,
  days:
    days && days.map(({ weekday, minutes, part }) => ({ weekday, hours: toHours(minutes), part })),
});

export async function listPatterns(ctx, memberId) {
  await memberToSee(ctx, memberId);
  const patterns = await ctx.db.all(sql`
    select member_id, from_date as from, days from work_patterns
    where member_id = ${memberId} order by from_date`);
  return patterns.map(presentPattern);
}

/** For each date: the part that the member works, its hours, and their holiday if there is one. */
export async function listScheduleDays(ctx, { memberId, from, to }) {
  assertRange({ from, to }, { field: 'to', years: LIMITS.requestYears });
  const member = await memberToSee(ctx, memberId);
  const schedule = await loadSchedule(ctx, member.id, { from, to });
  return eachDate(from, to).map(date => {
    const { morning, afternoon } = workingMinutesOn(schedule, date);
    return {
      date,
      part: partOf(morning, afternoon),
      hours: toHours(morning + afternoon),
      holiday: holidayOn(schedule, date) ?? null,
    };
  });
}
