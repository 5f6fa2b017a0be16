// The time bank adds up the stored targets of approved weeks, so they follow every later change.
import { sumOf } from '@awaybook/rules/amounts';
import { earlier, isoWeekOf } from '@awaybook/rules/dates';
import { formatWeek } from '@awaybook/rules/format';
import { targetOf } from '@awaybook/rules/hours/targets';
import { formatMinutes } from '@awaybook/rules/hours/words';
import { distinct, groupBy } from '@awaybook/rules/lists';
import { sql } from '../db/sql.js';
import { recordHistory } from '../history/history.js';
import { announceAbout } from '../live/announce.js';
import { notify } from '../notices/send.js';
import { memberWeekPath } from './paths.js';
import { loadPlanner } from './plans.js';
import { approvedWeeks, writeTargets } from './queries.js';

// A holiday added afterwards touches everyone's week, which must not mean an e-mail for each.
const MOST_SINGLE_NOTICES = 3;
const MOST_NAMES = 10;

const changeOf = week =>
  `from ${formatMinutes(week.targetMinutes)} to ${formatMinutes(week.target)}`;

function noticeOfOne(week, today) {
  const isoWeek = isoWeekOf(week.monday);
  return {
    text: `${week.memberName}’s approved week of ${formatWeek(isoWeek, today)} has a new target`,
    detail: `It went ${changeOf(week)}.`,
    path: memberWeekPath(week.memberId, isoWeek),
  };
}

function noticeOfMany(weeks) {
  const names = distinct(weeks.map(week => week.memberName));
  const others = names.length > MOST_NAMES ? ` and ${names.length - MOST_NAMES} more` : '';
  return {
    text: `${weeks.length} approved weeks have a new target`,
    detail: `${names.slice(0, MOST_NAMES).join(', ')}${others}. Each week’s history says why.`,
    path: '/team',
  };
}

function tellReviewers(ctx, changed) {
  // A week that needed no reviewer is its owner's to look after.
  const byReviewer = groupBy(changed, week => week.reviewerId ?? week.memberId);
  const notices = [...byReviewer].flatMap(([memberId, weeks]) => {
    const contents =
      weeks.length > MOST_SINGLE_NOTICES
        ? [noticeOfMany(weeks)]
        : weeks.map(week => noticeOfOne(week, ctx.today));
    return contents.map(content => ({ ...content, memberId, kind: 'recounted', evenToSelf: true }));
  });
  return notify(ctx, notices);
}

/**
 * Works out afresh the targets of the approved weeks that touch a range, for the members named or
 * else for everyone. `cause` follows "because" in each changed week's history.
 */
export async function retargetWeeks(ctx, { cause, ...scope }) {
  const weeks = await approvedWeeks(ctx, scope);
  if (weeks.length === 0) return;

  const plan = await loadPlanner(ctx, weeks);
  const changed = weeks
    .map(week => ({
      ...week,
      target: sumOf(plan(week), day => targetOf(day, week.workedByDate?.[day.date] ?? 0)),
    }))
    .filter(week => week.target !== week.targetMinutes);
  if (changed.length === 0) return;

  await writeTargets(ctx, changed);
  await recordHistory(
    ctx,
    changed.map(week => ({
      subjectId: week.id,
      action: 'retargeted',
      comment: `The target went ${changeOf(week)} because ${cause}.`,
    })),
  );
  await tellReviewers(ctx, changed);
  await announceAbout(ctx, distinct(changed.map(week => week.memberId)), ['weeks', 'balances']);
}

/** A chore: open sickness grows by a day at a time with no write, also into an approved week. */
export async function retargetUnderOpenSickness(ctx) {
  const sick = await ctx.db.all(sql`
    select m.id, r.start_date from requests r join members m on m.id = r.member_id
    where r.org_id = ${ctx.org.id} and r.reach = 'infinity'
      and r.status in ('approved', 'cancel_requested')
    order by m.id for no key update of m`);
  if (sick.length === 0) return;

  await retargetWeeks(ctx, {
    memberIds: sick.map(member => member.id),
    from: sick.map(member => member.startDate).reduce(earlier),
    cause: 'an absence went on',
  });
}
