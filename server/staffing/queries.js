import { earlier, later } from '@awaybook/rules/dates';
import { json, raw, sql } from '../db/sql.js';
import { IS_LIVE } from '../requests/conditions.js';
import { RECORD_COLUMNS } from '../schedules/records.js';
import { scheduleParts, schedulesFrom } from '../schedules/schedules.js';
import { circleOf, membersOfCircle } from './circles.js';

// From this size on it is quicker to start from the dates than to look at each member.
const LARGE_TEAM = 200;

/** Each circle with a request, the `dates` asked for, and its members' ids as far as LARGE_TEAM. */
const circlesAsking = (org, spans) => sql`
  select circle, array_agg("memberId") as asker_ids,
    range_agg(daterange("from", "to", '[]')) as dates,
    array(${membersOfCircle(org, raw('circle'))} limit ${LARGE_TEAM}) as first_ids
  from (
    select *, (select ${circleOf(org)} from members m where id = "memberId") as circle
    from jsonb_to_recordset(${json(spans)}) as given ("memberId" uuid, "from" date, "to" date)
    offset 0
  ) span
  group by circle`;

const absencesWhere = condition => sql`
  select r.member_id as "memberId", (select name from members where id = r.member_id),
    ${RECORD_COLUMNS},
    (select json_build_object('id', id, 'name', name, 'color', color, 'private', private)
      from leave_types where id = r.leave_type_id) as type
  from requests r
  where ${condition} and r.kind <> 'wfh' and ${IS_LIVE}
    and r.reach >= lower(dates) and r.start_date < upper(dates)
    and daterange(r.start_date, r.reach, '[]') && dates`;

const circlesAbsences = org => sql`
  ${absencesWhere(sql`cardinality(first_ids) < ${LARGE_TEAM} and r.member_id = any(first_ids)`)}
  union all
  ${absencesWhere(sql`cardinality(first_ids) = ${LARGE_TEAM} and r.org_id = ${org.id}
    and (select ${circleOf(org)} from members m where id = r.member_id) = circle`)}`;

/**
 * The `teams` of the members in some spans, { memberId, from, to }; any other circle is a team with no
 * name. Each has its `askerIds`, the `absences` that touch their spans, by name, and the `memberIds`
 * whose `schedules` are given: those, and all where it has a fewest-present number.
 */
export async function teamsAround(ctx, spans) {
  const parts = scheduleParts(ctx, {
    memberIds: sql`array(select unnest("memberIds") from team)`,
    from: spans.map(span => span.from).reduce(earlier),
    to: spans.map(span => span.to).reduce(later),
  });
  const row = await ctx.db.one(sql`
    with team as materialized (
      select t.name, t.min_present as "minPresent", asker_ids as "askerIds", away.absences,
        case when t.min_present is null then asker_ids || away.ids
          else array(select id from members where team_id = t.id) end as "memberIds"
      from (${circlesAsking(ctx.org, spans)}) asking
      left join teams t on t.id = circle
      cross join lateral (
        select coalesce(json_agg(absence order by absence.name), '[]') as absences,
          array_agg("memberId") as ids
        from (${circlesAbsences(ctx.org)}) absence
      ) away
    )
    select (select json_agg(team) from team) as teams, parts.* from (${parts}) parts`);
  const memberIds = row.teams.flatMap(team => team.memberIds);
  return { teams: row.teams, schedules: schedulesFrom(ctx, memberIds, row) };
}
