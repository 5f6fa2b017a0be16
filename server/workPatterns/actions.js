import { matchingAllowances } from '@awaybook/rules/allowanceShare';
import { toMinutes } from '@awaybook/rules/amounts';
import { notFound } from '@awaybook/rules/errors/general';
import { assertNearToday } from '@awaybook/rules/limits';
import { findMember } from '../access/standing.js';
import { loadLedger } from '../balances/ledgers.js';
import { json, sql } from '../db/sql.js';
import { announceAbout } from '../live/announce.js';
import { recountRequests } from '../requests/recount.js';
import { loadSchedule } from '../schedules/schedules.js';
import { presentPattern } from './queries.js';

/** Runs a write to a member's patterns, and gives what it recounted and the allowances to match. */
async function changePatterns(ctx, memberId, from, write) {
  await findMember(ctx, memberId);
  const scheduleBefore = await loadSchedule(ctx, memberId);
  if ((await ctx.db.run(write)) === 0) throw notFound('work pattern');

  await announceAbout(ctx, [memberId], ['members']);
  const cause = 'the work pattern changed';
  return {
    recounted: await recountRequests(ctx, { memberIds: [memberId], from, cause }),
    matchingAllowances: matchingAllowances(await loadLedger(ctx, memberId), scheduleBefore, from),
  };
}

const toStored = days =>
  days
    .map(({ weekday, hours, part }) => ({ weekday, minutes: toMinutes(hours), part }))
    .sort((a, b) => a.weekday - b.weekday);

/** Replaces a pattern that starts on the same date, and leaves later ones standing. */
export async function setPattern(ctx, memberId, pattern) {
  const { from } = pattern;
  assertNearToday({ from }, ctx.today);
  const days = pattern.days && toStored(pattern.days);
  const effects = await changePatterns(
    ctx,
    memberId,
    from,
    sql`
      insert into work_patterns (member_id, from_date, days)
      values (${memberId}, ${from}, ${days && json(days)})
      on conflict (member_id, from_date) do update set days = excluded.days`,
  );
  return { ...presentPattern({ memberId, from, days }), ...effects };
}

export const deletePattern = (ctx, memberId, from) =>
  changePatterns(
    ctx,
    memberId,
    from,
    sql`delete from work_patterns where member_id = ${memberId} and from_date = ${from}`,
  );
