import { earlier, later } from '@awaybook/rules/dates';
import { holidayExists } from '@awaybook/rules/errors/holidays';
import { assertNearToday } from '@awaybook/rules/limits';
import { assignments, json, sql } from '../db/sql.js';
import { announceToEveryone } from '../live/announce.js';
import { recountRequests } from '../requests/recount.js';
import { setCountry } from './calendarActions.js';
import { findCalendar, moversTo } from './calendarQueries.js';
import { findHoliday } from './queries.js';

async function recountOn(ctx, calendarId, dates) {
  await announceToEveryone(ctx, ['holidays']);
  // Anyone may have followed the default calendar on some date.
  const memberIds =
    calendarId === ctx.org.defaultCalendarId ? undefined : await moversTo(ctx, calendarId);
  if (dates.length === 0 || memberIds?.length === 0) return [];
  return recountRequests(ctx, {
    memberIds,
    from: dates.reduce(earlier),
    to: dates.reduce(later),
    cause: 'a holiday changed',
  });
}

async function assertDateFree({ db }, calendarId, date) {
  const holder = await db.one(sql`
    select name from holidays where calendar_id = ${calendarId} and date = ${date}`);
  if (holder) throw holidayExists(holder.name);
}

async function addTo(ctx, calendar, holidays) {
  for (const { date } of holidays) assertNearToday({ date }, ctx.today);
  const items = await ctx.db.all(sql`
    insert into holidays (org_id, calendar_id, date, name, part)
    select ${ctx.org.id}, ${calendar.id}, date, name, coalesce(part, 'full')
    from jsonb_to_recordset(${json(holidays)}) as holiday (date date, name text, part text)
    on conflict (calendar_id, date) do nothing returning *`);
  const dates = items.map(holiday => holiday.date);
  return { items, recounted: await recountOn(ctx, calendar.id, dates) };
}

export async function addHoliday(ctx, { calendarId, ...holiday }) {
  const calendar = await findCalendar(ctx, calendarId);
  await assertDateFree(ctx, calendar.id, holiday.date);
  const { items, recounted } = await addTo(ctx, calendar, [holiday]);
  return { ...items[0], recounted };
}

/** Dates that are holidays already stay as they are. */
export async function addHolidays(ctx, { calendarId, country, region, holidays }) {
  const calendar = await findCalendar(ctx, calendarId);
  if (country) await setCountry(ctx, calendar.id, { country, region });
  return addTo(ctx, calendar, holidays);
}

export async function changeHoliday(ctx, id, { date, name, part }) {
  const before = await findHoliday(ctx, id);
  if (date && date !== before.date) {
    assertNearToday({ date }, ctx.today);
    await assertDateFree(ctx, before.calendarId, date);
  }
  const after = await ctx.db.one(sql`
    update holidays set ${assignments({ date, name, part })} where id = ${id} returning *`);
  return { ...after, recounted: await recountOn(ctx, after.calendarId, [before.date, after.date]) };
}

export async function deleteHoliday(ctx, id) {
  const { calendarId, date } = await findHoliday(ctx, id);
  await ctx.db.run(sql`delete from holidays where id = ${id}`);
  return { recounted: await recountOn(ctx, calendarId, [date]) };
}
