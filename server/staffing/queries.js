import { sql } from '../db/sql.js';
import { GIVEN_BACK, IS_LIVE } from '../requests/conditions.js';

/**
 * For each span, { memberId, from, to }, in order: the member's team and their colleagues in it,
 * each with the leave and sickness that touch the span. Those with no team count as one team.
 * Colleagues who are not away are left out, unless the team has a fewest-present number.
 */
export function teamsAround({ db, org }, spans) {
  const column = key => spans.map(span => span[key]);
  return db.all(sql`
    select m.id as member_id, t.name, t.min_present, (
      select coalesce(json_agg(json_build_object(
        'id', c.id, 'name', c.name, 'records', coalesce(away.records, '[]')) order by c.name), '[]')
      from (
        select id, name from members where team_id = m.team_id
        union all
        select id, name from members
        where m.team_id is null and team_id is null and org_id = ${org.id}
      ) c
      cross join lateral (
        select json_agg(json_build_object(
          'kind', r.kind, 'status', r.status, 'startDate', r.start_date, 'endDate', r.end_date,
          'expectedEndDate', r.expected_end_date, 'startHalf', r.start_half, 'endHalf', r.end_half,
          'givenBack', ${GIVEN_BACK},
          'type', (select json_build_object('id', id, 'name', name, 'color', color, 'private', private)
            from leave_types where id = r.leave_type_id))) as records
        from requests r
        where r.member_id = c.id and r.reach >= span.from_date and r.start_date <= span.to_date
          and r.kind <> 'wfh' and ${IS_LIVE}
      ) away
      where c.id <> m.id and (away.records is not null or t.min_present is not null)
    ) as colleagues
    from unnest(${column('memberId')}::uuid[], ${column('from')}::date[], ${column('to')}::date[])
      with ordinality as span (member_id, from_date, to_date, position)
    join members m on m.id = span.member_id
    left join teams t on t.id = m.team_id
    order by span.position`);
}
