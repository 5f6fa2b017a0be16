import { countDates, eachDate, mondayOf } from '@awaybook/rules/dates';
import { REPORT_DEADLINE_MS } from '@awaybook/rules/reports/files';
import { managedMemberIds } from '../access/routing.js';
import { cursorReader } from '../db/cursor.js';
import { raw, sql, when } from '../db/sql.js';
import { IS_APPROVED } from '../requests/conditions.js';
import { recordsIn, toRecords } from '../schedules/records.js';

// A report takes two places, so the third lets others pass a long one.
const readReportRows = cursorReader({ atOnce: 3, deadlineMs: REPORT_DEADLINE_MS });
// Payroll files go at the pace of their download, so they queue apart from reports.
const readPayrollRows = cursorReader({ atOnce: 2, deadlineMs: REPORT_DEADLINE_MS });

/** How many people to fetch at a time: few enough that other requests get a turn in between. */
const peopleFor = (personDays, { from, to }) => Math.ceil(personDays / countDates(from, to));

/** Everyone whom the caller may report on, by name. */
export const peopleToReportOn = (ctx, teamId) =>
  ctx.db.all(sql`
    select m.id, m.name, m.email, t.name as team
    from members m left join teams t on t.id = m.team_id
    where m.org_id = ${ctx.org.id} and m.id in ${managedMemberIds(ctx)}
      ${when(teamId, sql`and m.team_id = ${teamId}`)}
    order by lower(m.name), m.id`);

/**
 * Each member's approved records and finished entries in the range, from one snapshot. Entries
 * travel as three arrays, straight from the index, which is several times faster than a row each.
 */
export async function* workOfEach(ctx, memberIds, { from, to }) {
  const dates = eachDate(from, to);
  const mondays = dates.map(mondayOf);
  const query = sql`
    select m.id, worked.*,
      (select json_agg(monday) from weeks where member_id = m.id and status <> 'approved'
        and monday between ${mondays[0]} and ${to}) as "openMondays",
      (${recordsIn(ctx, { memberIds: raw('array[m.id]'), from, to, where: IS_APPROVED })})
    from unnest(${memberIds}::uuid[]) with ordinality as m (id, place), lateral (
      select to_json(array_agg(date - ${from}::date)) as days,
        to_json(array_agg(minutes)) as minutes, to_json(array_agg(location = 'home')) as "atHome"
      from (
        select date, minutes, location from entries
        where member_id = m.id and date between ${from} and ${to} and minutes > 0 order by date
      ) as finished
    ) as worked
    order by m.place`;

  for await (const row of readReportRows(ctx.pool, query, peopleFor(5000, { from, to }))) {
    const open = new Set(row.openMondays);
    const entries = row.days?.map((day, index) => ({
      date: dates[day],
      minutes: row.minutes[index],
      atHome: row.atHome[index],
      approved: !open.has(mondays[day]),
    }));
    yield { id: row.id, records: toRecords(row.records), entries: entries ?? [] };
  }
}

/** Each member's finished entries in full, with their weeks' statuses, from one snapshot. */
export function payrollOfEach({ pool }, memberIds, { from, to }) {
  const query = sql`
    select m.id, (select coalesce(json_agg(entry), '[]') from (
      select date, left(start_time::text, 5) as start, left(end_time::text, 5) as end,
        ends_next_day as "endsNextDay", break_minutes as "breakMinutes", minutes, location, note,
        (select status from weeks where id = week_id) as "weekStatus"
      from entries where member_id = m.id and date between ${from} and ${to} and minutes > 0
      order by date) as entry) as entries
    from unnest(${memberIds}::uuid[]) with ordinality as m (id, place)
    order by m.place`;
  return readPayrollRows(pool, query, peopleFor(300, { from, to }));
}
