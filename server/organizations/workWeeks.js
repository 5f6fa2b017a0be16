import { isDeepStrictEqual } from 'node:util';
import { toMinutes } from '@awaybook/rules/amounts';
import { notFound } from '@awaybook/rules/errors/general';
import { firstWorkWeek } from '@awaybook/rules/errors/organization';
import { BEGINNING, workWeekOn } from '@awaybook/rules/schedule';
import { sql } from '../db/sql.js';
import { announceToEveryone } from '../live/announce.js';
import { recountRequests } from '../requests/recount.js';

export const loadWorkWeeks = ({ db, org }) =>
  db.all(sql`
    select w.from_date as from, w.work_days, w.daily_minutes, o.created_at
    from work_weeks w join organizations o on o.id = w.org_id
    where w.org_id = ${org.id} order by w.from_date`);

export const storeWorkWeek = ({ db, org }, { from, workDays, dailyMinutes }) =>
  db.run(sql`
    insert into work_weeks (org_id, from_date, work_days, daily_minutes)
    values (${org.id}, ${from}, ${workDays}, ${dailyMinutes})
    on conflict (org_id, from_date) do update
      set work_days = excluded.work_days, daily_minutes = excluded.daily_minutes`);

const recountFrom = (ctx, from) => recountRequests(ctx, { from, cause: 'the work week changed' });

/** What is left out stays as it is on that date. Gives the requests that were recounted. */
export async function changeWorkWeek(ctx, { from: asked = ctx.today, workDays, dailyHours }) {
  const from = asked ?? BEGINNING;
  const before = workWeekOn({ workWeeks: await loadWorkWeeks(ctx) }, from);
  const after = {
    ...before,
    ...(workDays && { workDays }),
    ...(dailyHours && { dailyMinutes: toMinutes(dailyHours) }),
  };
  if (isDeepStrictEqual(before, after)) return [];
  await storeWorkWeek(ctx, { ...after, from });
  return recountFrom(ctx, from);
}

export async function deleteWorkWeek(ctx, from) {
  if (from === BEGINNING) throw firstWorkWeek();
  const deleted = await ctx.db.run(sql`
    delete from work_weeks where org_id = ${ctx.org.id} and from_date = ${from}`);
  if (!deleted) throw notFound('work week');
  await announceToEveryone(ctx, ['me']);
  return { recounted: await recountFrom(ctx, from) };
}
