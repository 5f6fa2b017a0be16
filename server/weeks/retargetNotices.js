import { isoWeekOf } from '@awaybook/rules/dates';
import { formatWeek } from '@awaybook/rules/format';
import { formatMinutes } from '@awaybook/rules/hours/wording';
import { distinct, groupBy } from '@awaybook/rules/lists';
import { routing } from '../access/routing.js';
import { sql } from '../db/sql.js';
import { memberWeekPath } from '../notices/paths.js';
import { notify } from '../notices/send.js';

// A holiday added afterwards touches everyone's week, which must not mean an e-mail for each.
const MOST_SINGLE_NOTICES = 3;
const MOST_NAMES = 10;

export const changeOf = week =>
  `from ${formatMinutes(week.targetMinutes)} to ${formatMinutes(week.target)}`;

function noticeOfOne({ week, maySee }, today) {
  const isoWeek = isoWeekOf(week.monday);
  return {
    text: `${week.memberName}’s approved week of ${formatWeek(isoWeek, today)} has a new target`,
    detail: maySee ? `It went ${changeOf(week)}.` : 'You need do nothing.',
    path: maySee ? memberWeekPath(week.memberId, isoWeek) : '/inbox',
  };
}

function noticeOfMany(tellings) {
  const names = distinct(tellings.map(({ week }) => week.memberName));
  const others = names.length > MOST_NAMES ? ` and ${names.length - MOST_NAMES} more` : '';
  const maySee = tellings.some(telling => telling.maySee);
  const advice = maySee ? 'Each week’s history says why.' : 'You need do nothing.';
  return {
    text: `${tellings.length} approved weeks have a new target`,
    detail: `${names.slice(0, MOST_NAMES).join(', ')}${others}. ${advice}`,
    path: maySee ? '/team' : '/inbox',
  };
}

/**
 * Who hears of each week: [{ memberId, week, maySee }]. Its reviewer always does, or its owner
 * where it needed none. A deputy or a former approver may no longer see the hours, so those go to
 * whoever reviews the owner now.
 */
async function tellingsOf(ctx, weeks) {
  const { admins, reviewers } = await ctx.db.one(sql`
    with ${routing(ctx)}
    select (select json_agg(id) from reviewer where role = 'admin') as admins,
      (select coalesce(json_object_agg(member_id, ids), '{}') from (
        select member_id, json_agg(reviewer_id) as ids from usual
        where member_id = any(${distinct(weeks.map(week => week.memberId))})
        group by member_id) as each) as reviewers`);

  return weeks.flatMap(week => {
    const memberId = week.reviewerId ?? week.memberId;
    const reviewersNow = reviewers[week.memberId] ?? [];
    const maySee = [week.memberId, ...admins, ...reviewersNow].includes(memberId);
    const successors = maySee ? [] : reviewersNow;
    return [
      { memberId, week, maySee },
      ...successors.map(id => ({ memberId: id, week, maySee: true })),
    ];
  });
}

/** Takes approved weeks, each with its old `targetMinutes` and its new `target`. */
export async function tellOfNewTargets(ctx, weeks) {
  const byRecipient = groupBy(await tellingsOf(ctx, weeks), telling => telling.memberId);
  const notices = [...byRecipient].flatMap(([memberId, tellings]) => {
    const contents =
      tellings.length > MOST_SINGLE_NOTICES
        ? [noticeOfMany(tellings)]
        : tellings.map(telling => noticeOfOne(telling, ctx.today));
    return contents.map(content => ({ ...content, memberId, kind: 'recounted', evenToSelf: true }));
  });
  await notify(ctx, notices);
}
