import {
  alreadyDeputy,
  cannotBeDeputy,
  needsNoDeputy,
  notYourDeputy,
  ownDeputy,
} from '@awaybook/rules/errors/deputies';
import { notFound } from '@awaybook/rules/errors/general';
import { formatRange } from '@awaybook/rules/format';
import { assertNearToday, assertRange, LIMITS } from '@awaybook/rules/limits';
import { hasRole, isCurrent } from '@awaybook/rules/roles';
import { findMember } from '../access/standing.js';
import { sql } from '../db/sql.js';
import { announceAbout } from '../live/announce.js';
import { notify } from '../notices/send.js';
import { DEPUTY_COLUMNS, findDeputy } from './queries.js';

const canReview = (member, today) => hasRole(member, 'approver') && isCurrent(member, today);

function assertMayArrangeFor({ member }, approverId) {
  if (approverId !== member.id && member.role !== 'admin') throw notYourDeputy();
}

/** `change` is "now" or "no longer". */
async function tellBoth(ctx, cover, change) {
  const { memberId, memberName, deputyId, deputyName, startDate, endDate } = cover;
  await announceAbout(ctx, [memberId, deputyId], ['deputies', 'approvals']);
  if (endDate < ctx.today) return;

  const dates = formatRange(startDate, endDate, ctx.today);
  const notice = { kind: 'deputy', path: '/deputies' };
  await notify(ctx, [
    {
      ...notice,
      memberId: deputyId,
      text: `You are ${change} ${memberName}’s deputy for ${dates}`,
    },
    { ...notice, memberId, text: `${deputyName} is ${change} your deputy for ${dates}` },
  ]);
}

export async function nameDeputy(ctx, { memberId = ctx.member.id, deputyId, startDate, endDate }) {
  const { db, org, today } = ctx;
  const approver = await findMember(ctx, memberId);
  const deputy = await findMember(ctx, deputyId);
  assertMayArrangeFor(ctx, memberId);
  if (!canReview(approver, today)) throw needsNoDeputy(approver.name);
  if (deputyId === memberId) throw ownDeputy();
  if (!canReview(deputy, today) || !deputy.userId) throw cannotBeDeputy(deputy.name);
  assertNearToday({ startDate, endDate }, today);
  assertRange({ from: startDate, to: endDate }, { field: 'endDate', years: LIMITS.requestYears });

  const cover = await db.one(sql`
    insert into deputies as d (org_id, member_id, deputy_id, start_date, end_date)
    select ${org.id}, ${memberId}, ${deputyId}, ${startDate}, ${endDate}
    where not exists (
      select from deputies where member_id = ${memberId} and deputy_id = ${deputyId}
        and end_date >= ${startDate} and start_date <= ${endDate})
    returning ${DEPUTY_COLUMNS}`);
  if (!cover) throw alreadyDeputy(deputy.name);
  await tellBoth(ctx, cover, 'now');
  return cover;
}

export async function removeDeputy(ctx, id) {
  const cover = await findDeputy(ctx, id);
  if (!cover) throw notFound('deputy');
  assertMayArrangeFor(ctx, cover.memberId);
  await ctx.db.run(sql`delete from deputies where id = ${id}`);
  await tellBoth(ctx, cover, 'no longer');
}
