import { calendarInUse, calendarNameTaken } from '@awaybook/rules/errors/holidays';
import { namesakeIn } from '../db/names.js';
import { assignments, json, sql } from '../db/sql.js';
import { announceToEveryone } from '../live/announce.js';
import { findCalendar, FIRST_CALENDAR_NAME, moversTo } from './calendarQueries.js';
import { findCountry } from './suggestions.js';

async function assertNameFree(ctx, name, id) {
  if (await namesakeIn(ctx, 'holiday_calendars', { id, name })) throw calendarNameTaken();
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
