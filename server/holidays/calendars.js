import { notFound } from '@awaybook/rules/errors/general';
import { calendarInUse, calendarNameTaken } from '@awaybook/rules/errors/holidays';
import { currentMember } from '../access/routing.js';
import { assignments, sql, when } from '../db/sql.js';
import { announceToEveryone } from '../live/announce.js';
import { followedCalendar } from '../members/queries.js';

/** The default first. It is always `inUse`, since each new member starts on it. */
export const listCalendars = ({ db, org, today }, id) =>
  db.all(sql`
    select c.id, c.org_id, c.name, c.country, c.region, c.quiet_year,
      c.id = ${org.defaultCalendarId} as is_default,
      c.id = ${org.defaultCalendarId} or exists (
        select from calendar_moves move join members m on m.id = move.member_id
        where move.calendar_id = c.id and ${currentMember('m', today)}
          and ${followedCalendar(org)} = c.id) as in_use,
      (select max(date) from holidays where calendar_id = c.id) as last_holiday
    from holiday_calendars c
    where c.org_id = ${org.id} ${when(id, sql`and c.id = ${id}`)}
    order by is_default desc, lower(c.name)`);

/** The calendar with this id, or with none the organization's default. */
export async function findCalendar(ctx, id) {
  const [calendar] = await listCalendars(ctx, id ?? ctx.org.defaultCalendarId);
  if (!calendar) throw notFound('holiday calendar');
  return calendar;
}

/** The ids of all who have ever moved to a calendar. */
export async function moversTo({ db }, calendarId) {
  const moves = await db.all(sql`
    select distinct member_id from calendar_moves where calendar_id = ${calendarId}`);
  return moves.map(move => move.memberId);
}

async function assertNameFree({ db, org }, name, ownId) {
  const holder = await db.one(sql`
    select id from holiday_calendars where org_id = ${org.id} and lower(name) = lower(${name})`);
  if (holder && holder.id !== ownId) throw calendarNameTaken();
}

export async function addCalendar(ctx, { name }) {
  await assertNameFree(ctx, name);
  const { id } = await ctx.db.one(sql`
    insert into holiday_calendars (org_id, name) values (${ctx.org.id}, ${name}) returning id`);
  await announceToEveryone(ctx, ['holidays']);
  return findCalendar(ctx, id);
}

export async function changeCalendar(ctx, id, { name, quietYear }) {
  await findCalendar(ctx, id);
  if (name) await assertNameFree(ctx, name, id);
  const values = assignments({ name, quiet_year: quietYear });
  await ctx.db.run(sql`update holiday_calendars set ${values} where id = ${id}`);
  await announceToEveryone(ctx, ['holidays', 'members']);
  return findCalendar(ctx, id);
}

export async function deleteCalendar(ctx, id) {
  const calendar = await findCalendar(ctx, id);
  if (calendar.isDefault || (await moversTo(ctx, id)).length > 0) throw calendarInUse();
  await ctx.db.run(sql`delete from holiday_calendars where id = ${id}`);
  await announceToEveryone(ctx, ['holidays']);
}
