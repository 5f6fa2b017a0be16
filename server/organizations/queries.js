import { toHours } from '@awaybook/rules/amounts';
import { workWeekOn } from '@awaybook/rules/schedule';
import { sql } from '../db/sql.js';

/** The caller's organization, with the work week that holds today. */
export async function presentOrganization({ db, org, today }) {
  const workWeeks = await db.all(sql`
    select w.from_date as from, w.work_days, w.daily_minutes, o.created_at
    from work_weeks w join organizations o on o.id = w.org_id
    where w.org_id = ${org.id} order by w.from_date`);
  const { workDays, dailyMinutes, createdAt } = workWeekOn({ workWeeks }, today);
  return { ...org, workDays, dailyHours: toHours(dailyMinutes), createdAt };
}
