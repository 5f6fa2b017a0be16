import { toMinutes } from '@awaybook/rules/amounts';
import { monthOf } from '@awaybook/rules/dates';
import { alreadyMember, leaveYearFixed, timeBankInUse } from '@awaybook/rules/errors/organization';
import { assertNearToday } from '@awaybook/rules/limits';
import { BEGINNING } from '@awaybook/rules/schedule';
import { assignments, raw, sql } from '../db/sql.js';
import { FIRST_CALENDAR_NAME } from '../holidays/calendarQueries.js';
import { addStartingLeaveTypes } from '../leaveTypes/starting.js';
import { announceAbout, announceTo, announceToEveryone } from '../live/announce.js';
import { claimAccount } from '../members/claimAccount.js';
import { ORGANIZATION_COLUMNS, within } from './context.js';
import { fixedSettings, presentOrganization } from './queries.js';
import { knownTimeZone } from './timeZones.js';
import { changeWorkWeek, storeWorkWeek } from './workWeeks.js';

export async function createOrganization(caller, { name, timeZone, workDays, dailyHours }) {
  const { db, user, now } = caller;
  const membership = await claimAccount(caller);
  if (membership) throw alreadyMember(membership.organizationName);

  const org = await db.one(sql`
    insert into organizations (name, time_zone, default_calendar_id, created_at)
    values (${name}, ${knownTimeZone(timeZone)}, gen_random_uuid(), ${now})
    returning ${ORGANIZATION_COLUMNS}`);
  const ctx = within(caller, org);
  await db.run(sql`
    insert into holiday_calendars (id, org_id, name)
    values (${org.defaultCalendarId}, ${org.id}, ${FIRST_CALENDAR_NAME})`);
  await db.run(sql`
    insert into members (org_id, user_id, name, email, role, added_on, joined_on)
    values (${org.id}, ${user.id}, ${user.name}, ${user.email}, 'admin', ${ctx.today}, ${ctx.today})`);
  await storeWorkWeek(ctx, { from: BEGINNING, workDays, dailyMinutes: toMinutes(dailyHours) });
  await addStartingLeaveTypes(ctx);
  await announceTo(ctx, [user.id], ['me']);
  return presentOrganization(ctx);
}

/**
 * A leave year is named by the year in which it starts, so a new month can rename the current one.
 * Allowances move with the name: what held for this leave year still does.
 */
async function renameLeaveYears({ db, org, today }, month) {
  const hasBegun = startMonth => Number(startMonth <= monthOf(today));
  const shift = hasBegun(month) - hasBegun(org.leaveYearStartMonth);
  if (shift === 0) return;
  const ours = sql`leave_type_id in (select id from leave_types where org_id = ${org.id})`;
  for (const table of ['leave_policies', 'member_allowances'].map(raw)) {
    // By way of negative years, so that no two rows hold the same year at any moment.
    await db.run(sql`update ${table} set from_year = -(from_year + ${shift}) where ${ours}`);
    await db.run(sql`update ${table} set from_year = -from_year where ${ours}`);
  }
}

export async function changeOrganization(before, changes) {
  const { name, timeZone, leaveYearStartMonth: month, timeBankFrom, from } = changes;
  assertNearToday({ from, timeBankFrom }, before.today);
  const fixed = await fixedSettings(before);
  if (timeBankFrom === null && fixed.timeBankInUse) throw timeBankInUse();
  if (month && month !== before.org.leaveYearStartMonth) {
    if (fixed.leaveYearFixed) throw leaveYearFixed();
    await renameLeaveYears(before, month);
  }

  const values = assignments({
    name,
    time_zone: timeZone && knownTimeZone(timeZone),
    leave_year_start_month: month,
    time_bank_from: timeBankFrom,
  });
  const org = await before.db.one(sql`
    update organizations set ${values} where id = ${before.org.id} returning ${ORGANIZATION_COLUMNS}`);
  const ctx = within(before, org);
  const recounted = await changeWorkWeek(ctx, changes);
  await announceToEveryone(ctx, ['me', 'leaveTypes', 'balances', 'weeks']);
  return { ...(await presentOrganization(ctx)), recounted };
}

export async function dismissSetup(ctx) {
  await ctx.db.run(sql`update organizations set setup_dismissed = true where id = ${ctx.org.id}`);
  await announceAbout(ctx, [ctx.member.id], ['me']);
}
