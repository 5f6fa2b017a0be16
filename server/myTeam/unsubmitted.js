import { addDays, mondayOf } from '@awaybook/rules/dates';
import { sql } from '../db/sql.js';

export const lastMonday = today => addDays(mondayOf(today), -7);

/** A subquery for the id of member `m`'s last week, where it has entries and is still theirs. */
export const unsubmittedLastWeek = today => sql`(
  select w.id from weeks w
  where w.member_id = m.id and w.monday = ${lastMonday(today)}
    and w.status in ('draft', 'rejected') and exists (select from entries where week_id = w.id))`;
