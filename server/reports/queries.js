import { eachDate, mondayOf } from '@awaybook/rules/dates';
import { groupBy, indexById } from '@awaybook/rules/lists';
import { managedMemberIds } from '../access/routing.js';
import { sql, when } from '../db/sql.js';

/** Everyone whom the caller may report on, by name, and whether they were employed in the range. */
export const peopleToReportOn = (ctx, { from, to, teamId }) =>
  ctx.db.all(sql`
    select m.id as member_id, m.name, m.email, t.name as team,
      (m.start_date > ${to} or least(m.end_date, m.deactivated_on) < ${from}) is not true as employed
    from members m left join teams t on t.id = m.team_id
    where m.org_id = ${ctx.org.id} and m.id in ${managedMemberIds(ctx)}
      ${when(teamId, sql`and m.team_id = ${teamId}`)}
    order by lower(m.name), m.id`);

/**
 * Makes a reader of members' finished entries in a range: [{ date, minutes, atHome, approved }]
 * by member id. They travel as three arrays a member, straight from the index, which is several
 * times faster than a row each.
 */
export function workReader({ db }, { from, to }) {
  const dates = eachDate(from, to);
  const mondays = dates.map(mondayOf);

  function unpack({ days, minutes, atHome, openMondays }) {
    const open = new Set(openMondays);
    return (days ?? []).map((day, index) => ({
      date: dates[day],
      minutes: minutes[index],
      atHome: atHome[index],
      approved: !open.has(mondays[day]),
    }));
  }

  return async memberIds => {
    const rows = await db.all(sql`
      select m.id, worked.*,
        (select json_agg(monday) from weeks where member_id = m.id and status <> 'approved'
          and monday between ${mondays[0]} and ${to}) as open_mondays
      from unnest(${memberIds}::uuid[]) as m (id), lateral (
        select to_json(array_agg(date - ${from}::date)) as days,
          to_json(array_agg(minutes)) as minutes, to_json(array_agg(location = 'home')) as at_home
        from (
          select date, minutes, location from entries
          where member_id = m.id and date between ${from} and ${to} and minutes > 0 order by date
        ) as finished
      ) as worked`);
    // Unpacked one member at a time, so that the entries are short-lived and cheap to collect.
    const packed = indexById(rows);
    return memberId => unpack(packed.get(memberId));
  };
}

/** Members' finished entries in full, each with its week's status, by member id. */
export async function payrollEntries({ db }, { memberIds, from, to }) {
  const entries = await db.all(sql`
    select e.id, e.member_id, e.date, e.start_time as start, e.end_time as end, e.ends_next_day,
      e.break_minutes, e.minutes, e.location, e.note,
      (select status from weeks where id = e.week_id) as week_status
    from entries e
    where e.member_id = any(${memberIds}) and e.date between ${from} and ${to} and e.minutes > 0
    order by e.member_id, e.date`);
  return groupBy(entries, entry => entry.memberId);
}
