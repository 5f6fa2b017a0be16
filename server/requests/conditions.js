// Conditions on a request, for every query that reads the table. Those on dates call it `r`.
import { APPROVED_STATUSES } from '@awaybook/rules/coverage';
import { LIVE_STATUSES, WAITING_STATUSES } from '@awaybook/rules/requests/states';
import { raw, sql, when } from '../db/sql.js';

// Written out, not passed as parameters, so that PostgreSQL can use its partial index.
const statusIn = statuses => raw(`status in ('${statuses.join("', '")}')`);

export const IS_LIVE = statusIn(LIVE_STATUSES);
export const IS_WAITING = statusIn(WAITING_STATUSES);
export const IS_APPROVED = statusIn(APPROVED_STATUSES);

/** It may cover a date in the range. A missing end sets no bound. */
export const touches = ({ from, to }) => sql`
  ${from ? sql`r.reach >= ${from}` : sql`true`} ${when(to, sql`and r.start_date <= ${to}`)}`;

/** It is of these members, or else anyone's, and touches the range. */
export const inScope = ({ org }, { memberIds, ...range }) => sql`
  ${memberIds ? sql`r.member_id = any(${memberIds})` : sql`r.org_id = ${org.id}`}
  and ${touches(range)}`;
