import { groupBy } from '@awaybook/rules/lists';
import { BEGINNING } from '@awaybook/rules/schedule';
import { sql, when } from '../db/sql.js';

/**
 * A query for one row: the organization's work weeks and holidays, and only that in which each
 * member differs. `memberIds` may be SQL. `from` and `to` limit the holidays.
 */
export const scheduleParts = ({ org }, { memberIds, from, to }) => sql`
  select
    (select json_agg(json_build_array(id, start_date, least(end_date, deactivated_on), gaps))
      from members where id = any(ids)
        and num_nonnulls(start_date, end_date, deactivated_on, gaps) > 0) as employments,
    (select json_agg(json_build_array(member_id, from_date, days) order by from_date)
      from work_patterns where member_id = any(ids)) as patterns,
    (select json_agg(json_build_array(member_id, from_date, calendar_id) order by from_date)
      from calendar_moves where member_id = any(ids)) as moves,
    (select json_agg(json_build_object(
        'from', from_date, 'workDays', work_days, 'dailyMinutes', daily_minutes) order by from_date)
      from work_weeks where org_id = ${org.id}) as work_weeks,
    (select json_object_agg(c.id,
        (select json_agg(json_build_array(date, name, part)) from holidays where calendar_id = c.id
          ${when(from, sql`and date >= ${from}`)} ${when(to, sql`and date <= ${to}`)}))
      from holiday_calendars c where c.org_id = ${org.id}) as holidays
  from (select ${memberIds}::uuid[] as ids offset 0) wanted`;

/** Makes the members' schedules (see rules/schedule.js) of that row, by member id. */
export function schedulesFrom({ org }, memberIds, parts) {
  const { employments, patterns, moves, workWeeks, holidays } = parts;
  const holidaysByCalendar = new Map(
    Object.entries(holidays).map(([calendarId, days]) => [
      calendarId,
      new Map(days?.map(([date, name, part]) => [date, { name, part }])),
    ]),
  );
  const toCalendar = ([, since, id]) => ({ from: since, id, holidays: holidaysByCalendar.get(id) });
  const toPattern = ([, since, days]) => ({ from: since, days });
  const [employmentOf, patternsOf, movesOf] = [employments, patterns, moves].map(rows =>
    groupBy(rows ?? [], ([memberId]) => memberId),
  );
  const firstCalendar = toCalendar([null, BEGINNING, org.defaultCalendarId]);

  function scheduleOf(memberId) {
    const [, startDate = null, endDate = null, gaps = null] = employmentOf.get(memberId)?.[0] ?? [];
    return {
      startDate,
      endDate,
      gaps,
      workWeeks,
      patterns: patternsOf.get(memberId)?.map(toPattern) ?? [],
      calendars: [firstCalendar, ...(movesOf.get(memberId)?.map(toCalendar) ?? [])],
    };
  }
  return new Map(memberIds.map(memberId => [memberId, scheduleOf(memberId)]));
}

/** `scope` is { memberIds, from?, to? }. */
export const loadSchedules = async (ctx, scope) =>
  schedulesFrom(ctx, scope.memberIds, await ctx.db.one(scheduleParts(ctx, scope)));

export const loadSchedule = async (ctx, memberId, range) =>
  (await loadSchedules(ctx, { ...range, memberIds: [memberId] })).get(memberId);
