import { groupBy } from '@awaybook/rules/lists';
import { sql, when } from '../db/sql.js';
import { inScope, IS_LIVE } from '../requests/conditions.js';

/**
 * A request `r` as a record (see rules/coverage.js), which carries no reason. It comes straight from
 * an index, but for the given-back halves, which are too long for one.
 */
export const RECORD_COLUMNS = sql`
  r.id, r.leave_type_id as "leaveTypeId", r.kind, r.status, r.start_date as "startDate",
  r.end_date as "endDate", r.expected_end_date as "expectedEndDate", r.start_half as "startHalf",
  r.end_half as "endHalf", r.replaces_id as "replacesId",
  case when r.fell_on_leave then (select given_back from requests where id = r.id) end as "givenBack"`;

/**
 * The waiting and approved records of the members named, or else of everyone, in date order. `where`
 * is a further condition in SQL.
 */
export const recordsIn = (ctx, { where, ...scope }) => sql`
  select r.member_id as "memberId", ${RECORD_COLUMNS} from requests r
  where ${inScope(ctx, scope)} and ${IS_LIVE} ${when(where, sql`and (${where})`)}
  order by start_date, start_half`;

/** Those records by member id. Members with none are absent. */
export const loadRecords = async (ctx, scope) =>
  groupBy(await ctx.db.all(recordsIn(ctx, scope)), record => record.memberId);
