import { groupBy } from '@awaybook/rules/lists';
import { BEGINNING } from '@awaybook/rules/schedule';
import { sql, when } from '../db/sql.js';

/**
 * The schedules (see rules/schedule.js) of the members named, or else of everyone, by member id.
 * `from` and `to` limit the holidays that are read.
 */
export async function loadSchedules({ db, org }, { memberIds, from, to } = {}) {
  const ids = memberIds
    ? sql`${memberIds}::uuid[]`
    : sql`array(select id from members where org_id = ${org.id})`;
  const { members, patterns, moves, workWeeks, holidays } = await db.one(sql`
    select
      (select json_agg(json_build_array(id, start_date, least(end_date, deactivated_on), gaps))
        from members where id = any(${ids})) as members,
      (select json_agg(json_build_array(member_id, from_date, days) order by from_date)
        from work_patterns where member_id = any(${ids})) as patterns,
      (select json_agg(json_build_array(member_id, from_date, calendar_id) order by from_date)
        from calendar_moves where member_id = any(${ids})) as moves,
      (select json_agg(json_build_object(
          'from', from_date, 'workDays', work_days, 'dailyMinutes', daily_minutes) order by from_date)
        from work_weeks where org_id = ${org.id}) as work_weeks,
      (select json_object_agg(c.id,
          (select json_agg(json_build_array(date, name, part)) from holidays where calendar_id = c.id
            ${when(from, sql`and date >= ${from}`)} ${when(to, sql`and date <= ${to}`)}))
        from holiday_calendars c where c.org_id = ${org.id}) as holidays`);

  const holidaysByCalendar = new Map(
    Object.entries(holidays).map(([calendarId, days]) => [
      calendarId,
      new Map(days?.map(([date, name, part]) => [date, { name, part }])),
    ]),
  );
  const toCalendar = ([, since, id]) => ({ from: since, id, holidays: holidaysByCalendar.get(id) });
  const toPattern = ([, since, days]) => ({ from: since, days });
  const byMember = rows => groupBy(rows ?? [], ([memberId]) => memberId);
  const [patternsOf, movesOf] = [byMember(patterns), byMember(moves)];
  const firstMove = [null, BEGINNING, org.defaultCalendarId];

  return new Map(
    members?.map(([memberId, startDate, endDate, gaps]) => [
      memberId,
      {
        startDate,
        endDate,
        gaps,
        workWeeks,
        patterns: patternsOf.get(memberId)?.map(toPattern) ?? [],
        calendars: [firstMove, ...(movesOf.get(memberId) ?? [])].map(toCalendar),
      },
    ]),
  );
}

export const loadSchedule = async (ctx, memberId, range) =>
  (await loadSchedules(ctx, { ...range, memberIds: [memberId] })).get(memberId);
