// The time bank adds up the stored targets of locked weeks, so they follow every later change.
import { earlier } from '@awaybook/rules/dates';
import { targetOfDays } from '@awaybook/rules/hours/targets';
import { distinct } from '@awaybook/rules/lists';
import { sql } from '../db/sql.js';
import { recordHistory } from '../history/history.js';
import { announceAbout } from '../live/announce.js';
import { IS_APPROVED } from '../requests/conditions.js';
import { loadPlanner } from './plans.js';
import { lockedWeeks, writeTargets } from './queries.js';
import { changeOf, tellOfNewTargets } from './retargetNotices.js';

/**
 * Works out afresh the targets of the locked weeks that touch a range, for the members named or
 * else for everyone. `cause` follows "because" in the history of each approved week that changes.
 */
export async function retargetWeeks(ctx, { cause, ...scope }) {
  const weeks = await lockedWeeks(ctx, scope);
  if (weeks.length === 0) return;

  const plan = await loadPlanner(ctx, weeks);
  const changed = weeks
    .map(week => ({ ...week, target: targetOfDays(plan(week), week.workedByDate) }))
    .filter(week => week.target !== week.targetMinutes);
  if (changed.length === 0) return;

  await writeTargets(ctx, changed);
  const owners = distinct(changed.map(week => week.memberId));
  await announceAbout(ctx, owners, ['weeks', 'balances', 'approvals']);

  const approved = changed.filter(week => week.status === 'approved');
  if (approved.length === 0) return;
  await recordHistory(
    ctx,
    approved.map(week => ({
      subjectId: week.id,
      action: 'retargeted',
      comment: `The target went ${changeOf(week)} because ${cause}.`,
    })),
  );
  await tellOfNewTargets(ctx, approved);
}

/** A chore: open sickness grows by a day at a time with no write, also into an approved week. */
export async function retargetUnderOpenSickness(ctx) {
  const sick = await ctx.db.all(sql`
    select m.id, r.start_date from requests r join members m on m.id = r.member_id
    where r.org_id = ${ctx.org.id} and r.reach = 'infinity'
      and ${IS_APPROVED}
    order by m.id for no key update of m`);
  if (sick.length === 0) return;

  await retargetWeeks(ctx, {
    memberIds: sick.map(member => member.id),
    from: sick.map(member => member.startDate).reduce(earlier),
    cause: 'an absence went on',
  });
}
