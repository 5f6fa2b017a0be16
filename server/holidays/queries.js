import { notFound } from '@awaybook/rules/errors/general';
import { pageOf } from '../db/paging.js';
import { sql, when } from '../db/sql.js';
import { assertCalendarsExist } from '../members/references.js';

/** The holidays of one calendar, or else of all, by date. */
export async function listHolidays(ctx, { calendarId, year, from, to, cursor, limit }) {
  await assertCalendarsExist(ctx, [calendarId]);
  const rows = await ctx.db.all(sql`
    select h.* from holiday_calendars c join holidays h on h.calendar_id = c.id
    where c.org_id = ${ctx.org.id} ${when(calendarId, sql`and c.id = ${calendarId}`)}
      ${when(year, sql`and h.date between ${`${year}-01-01`} and ${`${year}-12-31`}`)}
      ${when(from, sql`and h.date >= ${from}`)} ${when(to, sql`and h.date <= ${to}`)}
      ${when(cursor, sql`and (h.date, h.id) > (${cursor?.[0]}, ${cursor?.[1]})`)}
    order by h.date, h.id limit ${limit + 1}`);
  return pageOf(rows, limit, holiday => [holiday.date, holiday.id]);
}

export async function findHoliday({ db, org }, id) {
  const holiday = await db.one(sql`select * from holidays where id = ${id} and org_id = ${org.id}`);
  if (!holiday) throw notFound('holiday');
  return holiday;
}
