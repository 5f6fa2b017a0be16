import { toMinutes } from '@awaybook/rules/amounts';
import { brokenRule } from '@awaybook/rules/errors/general';
import { dateIn } from '../clock.js';
import { sql } from '../db/sql.js';
import { addStartingLeaveTypes } from '../leaveTypes/starting.js';
import { announceTo } from '../live/announce.js';
import { presentOrganization } from './queries.js';

export async function createOrganization(ctx, { name, timeZone, workDays, dailyHours }) {
  const { db, user, now } = ctx;
  if (ctx.member) throw brokenRule('already_member', 'You belong to an organization already.');
  const today = dateIn(timeZone, now);

  const org = await db.one(sql`
    insert into organizations (name, time_zone, default_calendar_id, created_at)
    values (${name}, ${timeZone}, gen_random_uuid(), ${now}) returning *`);
  await db.run(sql`
    insert into holiday_calendars (id, org_id, name)
    values (${org.defaultCalendarId}, ${org.id}, 'Public holidays')`);
  await db.run(sql`
    insert into work_weeks (org_id, from_date, work_days, daily_minutes)
    values (${org.id}, '1900-01-01', ${workDays}, ${toMinutes(dailyHours)})`);
  await db.run(sql`
    insert into members (org_id, user_id, name, email, role, added_on)
    values (${org.id}, ${user.id}, ${user.name}, ${user.email}, 'admin', ${today})`);
  await addStartingLeaveTypes({ db, org, today });
  await announceTo(ctx, [user.id], ['me']);
  return presentOrganization({ db, org, today });
}
