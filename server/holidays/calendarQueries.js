import { notFound } from '@awaybook/rules/errors/general';
import { currentMember } from '../access/routing.js';
import { sql, when } from '../db/sql.js';
import { followedCalendar } from '../members/queries.js';

export const FIRST_CALENDAR_NAME = 'Public holidays';

/** The default first. It is always `inUse`, since each new member starts on it. */
export function listCalendars({ db, org, today }, { id, withSizes } = {}) {
  const follows = sql`${currentMember('m', today)} and ${followedCalendar(org)} = c.id`;
  const size = sql`, (select count(*) from members m where m.org_id = c.org_id and ${follows}) as size`;
  return db.all(sql`
    select c.id, c.org_id, c.name, c.country, c.region, c.quiet_year,
      c.id = ${org.defaultCalendarId} as is_default,
      c.id = ${org.defaultCalendarId} or exists (
        select from calendar_moves move join members m on m.id = move.member_id
        where move.calendar_id = c.id and ${follows}) as in_use,
      (select max(date) from holidays where calendar_id = c.id) as last_holiday
      ${when(withSizes, size)}
    from holiday_calendars c
    where c.org_id = ${org.id} ${when(id, sql`and c.id = ${id}`)}
    order by is_default desc, lower(c.name)`);
}

/** The calendar with this id, or with none the organization's default. */
export async function findCalendar(ctx, id) {
  const [calendar] = await listCalendars(ctx, { id: id ?? ctx.org.defaultCalendarId });
  if (!calendar) throw notFound('holiday calendar');
  return calendar;
}

/** The ids of all who have ever moved to a calendar. */
export async function moversTo({ db }, calendarId) {
  const moves = await db.all(sql`
    select distinct member_id from calendar_moves where calendar_id = ${calendarId}`);
  return moves.map(move => move.memberId);
}
