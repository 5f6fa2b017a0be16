// Whose items go to whom. No reviewer is stored, so a change of approver, team or deputy moves
// waiting items along.
import { addDays } from '@awaybook/rules/dates';
import { raw, sql } from '../db/sql.js';

/** The condition that the member under this alias still belongs to the organization. */
export function currentMember(alias, today) {
  const member = raw(alias);
  return sql`(${member}.active and (${member}.end_date is null or ${member}.end_date >= ${today}))`;
}

/**
 * Definitions to follow `with`. PostgreSQL folds them into the query, so a condition on either
 * `member_id` or the reviewer's id is answered through indexes.
 *
 *   reviewer (id, role, user_id, …)      those who can review today
 *   approval (member_id, approver_id)    each member's approver, where they have one
 *   unattended (id, role)                those with no approver who signs in
 *   usual (member_id, reviewer_id, via)  where a member's items go, deputies aside
 *   route (member_id, reviewer_id, via, ordinary, confidential)
 *                                        whose queue shows a member's items, and which of them;
 *                                        private types and give-backs are the confidential ones
 *
 * A member and a reviewer may share several routes.
 */
export const routing = ({ org, today }) => sql`
  reviewer as not materialized (
    select r.id, r.role, r.user_id, r.end_date from members r
    where r.org_id = ${org.id} and r.role <> 'employee' and ${currentMember('r', today)}
  ),
  choice as not materialized (
    select m.id, m.role, own.id as own_id, lead.id as lead_id,
      case when own.id is null then lead.user_id else own.user_id end as approver_login,
      case when own.id is null then lead.end_date else own.end_date end as approver_leaves_on
    from members m
    left join reviewer own on own.id = m.approver_id and own.id <> m.id
    left join (teams t join reviewer lead on lead.id = t.lead_id)
      on t.id = m.team_id and lead.id <> m.id
    where m.org_id = ${org.id}
  ),
  approval as not materialized (
    select id as member_id, own_id as approver_id from choice where own_id is not null
    union all
    select id, lead_id from choice where own_id is null and lead_id is not null
  ),
  -- An approver who cannot sign in decides nothing, so for routing that is the same as none.
  unattended as not materialized (select id, role from choice where approver_login is null),
  usual as not materialized (
    select member_id, approver_id as reviewer_id, 'approver' as via from approval
    union all
    select m.id, admin.id, 'unattended'
    from reviewer admin join unattended m on m.id <> admin.id
    where admin.role = 'admin'
  ),
  cover as not materialized (
    select d.member_id as away_id, d.deputy_id
    from deputies d
    where d.org_id = ${org.id} and d.end_date >= ${today} and d.start_date <= ${today}
      and (select true from reviewer where id = d.deputy_id)
  ),
  route as not materialized (
    select member_id, reviewer_id, via, true as ordinary, true as confidential from usual
    union all
    select member_id, deputy_id, 'deputy', true, false
    from cover join usual on reviewer_id = away_id and member_id <> deputy_id
    union all
    -- What a deputy may not take, their own items included, goes to the admins meanwhile. The
    -- offset makes PostgreSQL start from the few deputies and not from everyone's approver.
    select a.member_id, admin.id, 'admin', a.member_id = deputy_id, true
    from reviewer admin, cover,
      lateral (select member_id from approval where approver_id = away_id offset 0) a
    where admin.role = 'admin' and admin.id <> a.member_id
    union all
    select admin.id, r.id, 'onlyAdmin', true, true
    from unattended admin join reviewer r on r.role = 'approver'
    where admin.role = 'admin' and not exists (
      select from reviewer other
      where other.role = 'admin' and other.id <> admin.id and other.user_id is not null)
  )`;

/**
 * A subquery for what an item notes as it begins to wait: whether its owner is `unattended`. It is
 * null where the approver has a leaving date, since the answer then changes with no write.
 */
export function unattendedNote({ org, today }, memberId) {
  // A new time zone can take today back by this much, and an approver who has just left with it.
  const earliestToday = addDays(today, -2);
  return sql`(
    with ${routing({ org, today: earliestToday })}
    select approver_login is null from choice where id = ${memberId} and approver_leaves_on is null)`;
}

/**
 * A subquery for the ids of the people whose records the caller may read in full, those who have
 * left included: everyone for an admin, and for an approver those whom they approve.
 */
export function managedMemberIds(ctx) {
  const { org, member } = ctx;
  if (member.role === 'admin') return sql`(select id from members where org_id = ${org.id})`;
  return sql`(
    with ${routing(ctx)}
    select member_id from approval where approver_id = ${member.id})`;
}

/**
 * For each of some members, those whose queue shows their item: [{ memberId, id, name, signsIn,
 * manages }]. One who does not manage the member only stands in, and sees the waiting item and
 * nothing else.
 */
export const reviewersOfEach = (ctx, memberIds, { confidential }) =>
  ctx.db.all(sql`
    with ${routing(ctx)}
    select member_id, reviewer_id as id, (select name from members where id = reviewer_id),
      (select user_id is not null from members where id = reviewer_id) as signs_in,
      bool_or(via in ('approver', 'unattended', 'admin')) as manages
    from route
    where member_id = any(${memberIds}) and ${raw(confidential ? 'confidential' : 'ordinary')}
    group by member_id, reviewer_id order by name`);

export const reviewersOf = async (ctx, memberId, item) =>
  (await reviewersOfEach(ctx, [memberId], item)).map(({ memberId: _, ...reviewer }) => reviewer);

/** The id of the one person who can review, whose own items take effect at once. Else null. */
export async function onlyReviewerId(ctx) {
  const reviewers = await ctx.db.all(sql`with ${routing(ctx)} select id from reviewer limit 2`);
  return reviewers.length === 1 ? reviewers[0].id : null;
}

export const needsReviewer = async (ctx, memberId) => (await onlyReviewerId(ctx)) !== memberId;
