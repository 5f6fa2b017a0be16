import { toHours } from '@awaybook/rules/amounts';
import { isoWeekOf } from '@awaybook/rules/dates';
import { appearanceOf } from '@awaybook/rules/privacy';
import { routing } from '../access/routing.js';
import { pageOf } from '../db/paging.js';
import { sql, when } from '../db/sql.js';
import { coversEveryone, itemFilters, managesOwner, ownerColumns } from './filters.js';

// The list of actions is that of the index history_decisions.
const decisionsIn = org => sql`
  select h.id as decision_id, h.subject_id as id, h.action, h.comment, h.at, h.actor_id,
    coalesce(r.member_id, w.member_id) as member_id,
    w.monday, case when h.action = w.status then w.worked_minutes end as worked_minutes,
    case when w.id is not null then 'week'
      when h.action in ('gaveBack', 'keptAsLeave') then 'giveBack'
      when h.action in ('cancelled', 'cancellationRejected') then 'cancellation'
      else 'leave' end as kind
  from history h
  left join requests r on r.id = h.subject_id
  left join weeks w on w.id = h.subject_id
  where h.org_id = ${org.id} and h.actor_id <> coalesce(r.member_id, w.member_id)
    and h.action in ('approved', 'rejected', 'reopened', 'cancelled', 'cancellationRejected',
      'gaveBack', 'keptAsLeave')`;

/** Whoever no longer manages the member keeps just the dates, and what they themselves decided. */
function present({ monday, workedMinutes, request, type, ...decision }) {
  const { manages } = decision;
  if (monday) {
    const totalHours = manages && workedMinutes !== null ? toHours(workedMinutes) : null;
    return { ...decision, isoWeek: isoWeekOf(monday), week: { totalHours } };
  }
  const { label: leaveTypeName, color } = appearanceOf(type, manages);
  return { ...decision, request: { ...request, leaveTypeName, color } };
}

function whoseDecisions(ctx, filters) {
  if (coversEveryone(ctx, filters)) return sql`true`;
  // Following a link, an approver also learns what an admin or their deputy decided.
  return sql`(actor_id = ${ctx.member.id} ${when(filters.id, sql`or ${managesOwner(ctx)}`)})`;
}

/** The caller's decisions, or for an admin everyone's, the latest first. */
export async function listDecided(ctx, { cursor, limit, ...filters }) {
  const rows = await ctx.db.all(sql`
    with ${routing(ctx)}
    select item.*, ${ownerColumns(ctx)},
      (select name from members where id = item.actor_id) as actor_name,
      (select json_build_object('startDate', start_date, 'endDate', end_date, 'days', days,
          'expectedEndDate', expected_end_date, 'startHalf', start_half, 'endHalf', end_half)
        from requests where id = item.id) as request,
      (select json_build_object('name', name, 'color', color, 'private', private) from leave_types
        where id = (select leave_type_id from requests where id = item.id)) as type
    from (
      select * from (${decisionsIn(ctx.org)}) decision
      where ${whoseDecisions(ctx, filters)} ${itemFilters(filters)}
        ${when(cursor, sql`and decision_id < ${cursor?.[0]}`)}
      order by decision_id desc limit ${limit + 1}
    ) item
    order by decision_id desc`);
  const { items, nextCursor } = pageOf(rows, limit, row => [row.decisionId]);
  return { items: items.map(present), nextCursor };
}
