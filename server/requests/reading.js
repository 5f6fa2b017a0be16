import { isApproved, isLive } from '@awaybook/rules/coverage';
import { addDays } from '@awaybook/rules/dates';
import { notAllowed } from '@awaybook/rules/errors/general';
import { daysCountedOtherwise } from '@awaybook/rules/requests/counting';
import { actionsOn, isWaiting } from '@awaybook/rules/requests/states';
import { hasRole } from '@awaybook/rules/roles';
import { currentMember, reviewersOf, routing } from '../access/routing.js';
import { memberToSee, standingTowards } from '../access/standing.js';
import { pageOf } from '../db/paging.js';
import { sql } from '../db/sql.js';
import { historyOf } from '../history/history.js';
import { inScope } from './conditions.js';
import { presentRequest, presentRequests, surroundingsOf } from './present.js';
import { findRequest, pageOfRequests, requestsWhere } from './queries.js';

// Sickness stops counting at its expected end, so it is asked about only for a while after that.
const DAYS_ASKED_AFTER_END = 14;
const MOST_UNATTENDED = 3;

export async function listRequests(ctx, query) {
  const member = await memberToSee(ctx, query.memberId);
  const rows = await pageOfRequests(ctx, member.id, query);
  const { items, nextCursor } = pageOf(rows, query.limit, row => [row.startDate, row.id]);
  return { items: await presentRequests(ctx, items), nextCursor };
}

/**
 * The longest open sickness among the caller's people who have no login. They cannot end it
 * themselves, so it would count on until somebody noticed.
 */
export async function listUnattendedSickness(ctx) {
  const rows = await requestsWhere(
    ctx,
    sql`${inScope(ctx, { from: addDays(ctx.today, -DAYS_ASKED_AFTER_END), to: ctx.today })}
      and r.end_date is null and r.status = 'approved'
      and (select m.user_id is null and ${currentMember('m', ctx.today)}
        from members m where m.id = r.member_id)
      and (with ${routing(ctx)} select true from usual
        where member_id = r.member_id and reviewer_id = ${ctx.member.id} limit 1)
      order by r.start_date, r.id limit ${MOST_UNATTENDED}`,
  );
  return { items: await presentRequests(ctx, rows) };
}

/** Whether the caller approves somebody, could name a deputy for their leave, and has not. */
async function lacksDeputy(ctx, leave) {
  const { id } = ctx.member;
  const isAhead = leave.kind === 'leave' && isLive(leave) && leave.endDate >= ctx.today;
  if (!isAhead || !hasRole(ctx.member, 'approver')) return false;
  const { lacks } = await ctx.db.one(sql`
    with ${routing(ctx)}
    select exists (select from usual where reviewer_id = ${id})
      and exists (select from reviewer where id <> ${id} and user_id is not null)
      and not exists (select from deputies where member_id = ${id}
        and end_date >= ${leave.startDate} and start_date <= ${leave.endDate}) as lacks`);
  return lacks;
}

async function countedOtherwise(ctx, row) {
  const { schedule, records } = await surroundingsOf(ctx, row);
  return daysCountedOtherwise(schedule, row, records, ctx.today);
}

/** A request with its history and what the caller can do next. */
export async function describeRequest(ctx, id) {
  const row = await findRequest(ctx, id);
  const [standing, request] = await Promise.all([
    standingTowards(ctx, row.memberId),
    presentRequest(ctx, row),
  ]);
  const mayAct = standing.isSelf || standing.manages;
  const mayDecide = standing.mayDecide({ confidential: row.private });
  const waits = isWaiting(request) || request.giveBack !== null;
  if (!mayAct && !(mayDecide && waits)) {
    throw notAllowed('Only its owner, their approver and the admins can see this request.');
  }

  const [history, reviewers, countsAs, needsDeputy] = await Promise.all([
    historyOf(ctx, id),
    waits ? reviewersOf(ctx, row.memberId, { confidential: row.private }) : [],
    // This tells of sickness on leave, which is not for a deputy to see.
    mayAct && isApproved(row) ? countedOtherwise(ctx, row) : {},
    standing.isSelf && lacksDeputy(ctx, row),
  ]);
  const actions = actionsOn(request, { mayAct, mayDecide });
  return { ...request, history, reviewers, countsAs, needsDeputy, actions, seesRecords: mayAct };
}
