import { notFound } from '@awaybook/rules/errors/general';
import { calendarInUse, calendarNameTaken } from '@awaybook/rules/errors/holidays';
import { currentMember } from '../access/routing.js';
import { assignments, json, sql, when } from '../db/sql.js';
import { announceToEveryone } from '../live/announce.js';
import { followedCalendar } from '../members/queries.js';
import { findCountry } from './suggestions.js';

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

async function assertNameFree({ db, org }, name, ownId) {
  const holder = await db.one(sql`
    select id from holiday_calendars where org_id = ${org.id} and lower(name) = lower(${name})`);
  if (holder && holder.id !== ownId) throw calendarNameTaken();
}

/** Takes [{ name, replacesId? }], already checked, and gives [{ id, name }]. */
export async function addCalendars(ctx, calendars) {
  const added = await ctx.db.all(sql`
    insert into holiday_calendars (id, org_id, name)
    select coalesce("replacesId", gen_random_uuid()), ${ctx.org.id}, name
    from jsonb_to_recordset(${json(calendars)}) as calendar ("replacesId" uuid, name text)
    on conflict (id) do update set name = excluded.name
    returning id, name`);
  await announceToEveryone(ctx, ['holidays']);
  return added;
}

export async function addCalendar(ctx, { name }) {
  await assertNameFree(ctx, name);
  const [{ id }] = await addCalendars(ctx, [{ name }]);
  return findCalendar(ctx, id);
}

/** Beside a second calendar the starting name would say nothing, so its country takes over. */
export async function setCountry({ db }, id, { country, region }) {
  const { name } = await findCountry(country);
  await db.run(sql`
    update holiday_calendars c set country = ${country}, region = ${region},
      name = case when name = ${FIRST_CALENDAR_NAME} and not exists (
        select from holiday_calendars where org_id = c.org_id and lower(name) = lower(${name})
      ) then ${name} else name end
    where id = ${id}`);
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
