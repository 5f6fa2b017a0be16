import { toHours } from '@awaybook/rules/amounts';
import { yearToFill } from '@awaybook/rules/holidays';
import { workWeekOn } from '@awaybook/rules/schedule';
import { sql } from '../db/sql.js';
import { listCalendars } from '../holidays/calendarQueries.js';
import { IS_LIVE } from '../requests/conditions.js';
import { loadWorkWeeks } from './workWeeks.js';

/** The caller's organization, with its work weeks and the one that holds today. */
export async function presentOrganization(ctx) {
  const rows = await loadWorkWeeks(ctx);
  const workWeeks = rows.map(({ from, workDays, dailyMinutes }) => ({
    from,
    workDays,
    dailyHours: toHours(dailyMinutes),
  }));
  const { from, ...workWeek } = workWeekOn({ workWeeks }, ctx.today);
  return { ...ctx.org, ...workWeek, workWeeks, createdAt: rows[0].createdAt };
}

export async function formerOrganization({ db, user, member }) {
  const former = member
    ? undefined
    : await db.one(sql`
    select o.name from members m join organizations o on o.id = m.org_id
    where m.user_id = ${user.id}`);
  return former ?? { name: null };
}

// Without the order, PostgreSQL reads through all requests in the hope of an early hit.
const isBookedFrom = (org, source) => sql`
  exists (
    select from leave_types t
    cross join lateral (
      select from requests where leave_type_id = any(array[t.id]) and ${IS_LIVE}
      order by leave_type_id limit 1) booked
    where t.org_id = ${org.id} and t.deducts_balance and t.source = ${source})`;

/** The settings that booked leave now depends on. */
export const fixedSettings = ({ db, org }) =>
  db.one(sql`
    select ${isBookedFrom(org, 'allowance')} as leave_year_fixed,
      ${isBookedFrom(org, 'timeBank')} as time_bank_in_use`);

/** What Home shows an admin: which first steps are done, and the calendars that need filling. */
export async function describeSetup(ctx) {
  const { db, org, today } = ctx;
  const [{ dismissed, ...done }, calendars] = await Promise.all([
    db.one(sql`
      select o.setup_dismissed as dismissed,
        exists (select from leave_types t join leave_policies p on p.leave_type_id = t.id
          where t.org_id = o.id and p.allowance_days > 0) as allowance,
        exists (select from members where org_id = o.id and id <> ${ctx.member.id})
          or exists (select from invites where org_id = o.id) as members
      from organizations o where o.id = ${org.id}`),
    listCalendars(ctx),
  ]);
  return {
    dismissed,
    done: {
      ...done,
      holidays: calendars.some(calendar => calendar.lastHoliday),
      timeBank: Boolean(org.timeBankFrom),
    },
    calendarsToFill: calendars.flatMap(({ id, name, inUse, lastHoliday, quietYear }) => {
      const year = inUse && yearToFill(lastHoliday, today);
      return year && year !== quietYear ? [{ id, name, year }] : [];
    }),
  };
}
