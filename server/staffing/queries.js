import { earlier, later } from '@awaybook/rules/dates';
import { json, raw, sql, unionAll } from '../db/sql.js';
import { IS_LIVE } from '../requests/conditions.js';
import { RECORDS } from '../schedules/records.js';
import { scheduleParts, schedulesFrom } from '../schedules/schedules.js';
import { circleOf, membersOfCircle } from './circles.js';

// Only a matter of speed: from this size on, starting from the dates beats looking at each member.
const LARGE_TEAM = 200;

/** Each circle with a request, the `dates` asked for, and its members' ids as far as LARGE_TEAM. */
const circlesAsking = (ctx, spans) => sql`
  select circle, array_agg("memberId") as asker_ids,
    range_agg(daterange("from", "to", '[]')) as dates,
    array(${membersOfCircle(ctx, raw('circle'))} limit ${LARGE_TEAM}) as first_ids
  from (
    select *, (select ${circleOf(ctx)} from members m where id = "memberId") as circle
    from jsonb_to_recordset(${json(spans)}) as given ("memberId" uuid, "from" date, "to" date)
    offset 0
  ) span
  group by circle`;

const absencesWhere = condition => sql`
  select * from requests r
  where ${condition} and r.kind <> 'wfh' and ${IS_LIVE}
    and r.reach >= lower(dates) and r.start_date < upper(dates)
    and daterange(r.start_date, r.reach, '[]') && dates`;

function circlesAbsences(ctx) {
  const isSmall = sql`cardinality(first_ids) < ${LARGE_TEAM}`;
  const ownersCircle = sql`(select ${circleOf(ctx)} from members m where id = r.member_id)`;
  return unionAll([
    absencesWhere(sql`${isSmall} and r.member_id = any(first_ids)`),
    absencesWhere(sql`not ${isSmall} and r.org_id = ${ctx.org.id} and ${ownersCircle} = circle`),
  ]);
}

/**
 * The `teams` of the members in some spans, { memberId, from, to }; any other circle is a team with no
 * name. Each has its `askerIds`, the `records` that touch their spans, their owners as `away`, by
 * name, and the `memberIds` whose `schedules` are given: those, or all if it has a fewest present.
 */
export async function teamsAround(ctx, spans) {
  const parts = scheduleParts(ctx, {
    memberIds: sql`array(select unnest("memberIds") from team)`,
    from: spans.map(span => span.from).reduce(earlier),
    to: spans.map(span => span.to).reduce(later),
  });
  const row = await ctx.db.one(sql`
    with team as materialized (
      select t.name, t.min_present as "minPresent", asker_ids as "askerIds", absent.records,
        (select json_agg(json_build_array(id, name) order by name) from members
          where id = any(absent.ids)) as away,
        case when t.min_present is null then asker_ids || absent.ids
          else array(select id from members where team_id = circle) end as "memberIds"
      from (${circlesAsking(ctx, spans)}) asking
      left join lateral (select * from teams where id = circle offset 0) t on true
      cross join lateral (
        select ${RECORDS} as records, array_agg(member_id) as ids
        from (${circlesAbsences(ctx)}) r
      ) absent
    )
    select (select json_agg(team) from team) as teams, parts.*,
      (select json_object_agg(id, type) from (
        select id, name, color, private from leave_types
        where org_id = ${ctx.org.id}) type) as types
    from (${parts}) parts`);
  const memberIds = row.teams.flatMap(team => team.memberIds);
  return { teams: row.teams, types: row.types, schedules: schedulesFrom(ctx, memberIds, row) };
}
