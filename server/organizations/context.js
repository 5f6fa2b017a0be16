import { dateIn } from '../clock.js';
import { sql } from '../db/sql.js';

/** An organization, as every action receives it. */
export const ORGANIZATION_COLUMNS = sql`
  id, name, time_zone, leave_year_start_month, time_bank_from, default_calendar_id`;

/** The context for acting in an organization, on the date that it has. */
export const within = (ctx, org) => ({ ...ctx, org, today: dateIn(org.timeZone, ctx.now) });
