import { groupBy } from '@awaybook/rules/lists';
import { sql, when } from '../db/sql.js';
import { inScope, IS_LIVE } from '../requests/conditions.js';

/**
 * Gathers requests `r` into one value for `toRecords`, which pg reads far sooner than a row each. All
 * of it comes from an index but the given-back halves, which are too long for one.
 */
export const RECORDS = sql`
  json_agg(json_build_array(r.id, r.member_id, r.leave_type_id, r.kind, r.status, r.start_date,
      r.end_date, r.expected_end_date, r.start_half, r.end_half, r.replaces_id,
      case when r.fell_on_leave then (select given_back from requests where id = r.id) end)
    order by r.start_date, r.start_half)`;

/** Records (see rules/coverage.js) in date order. They carry no reason. */
export const toRecords = gathered =>
  (gathered ?? []).map(values => ({
    id: values[0],
    memberId: values[1],
    leaveTypeId: values[2],
    kind: values[3],
    status: values[4],
    startDate: values[5],
    endDate: values[6],
    expectedEndDate: values[7],
    startHalf: values[8],
    endHalf: values[9],
    replacesId: values[10],
    givenBack: values[11],
  }));

/**
 * A query for the waiting and approved records of the members named, or else of everyone. `where` is
 * a further condition in SQL.
 */
export const recordsIn = (ctx, { where, ...scope }) => sql`
  select ${RECORDS} as records from requests r
  where ${inScope(ctx, scope)} and ${IS_LIVE} ${when(where, sql`and (${where})`)}`;

/** Those records by member id. Members with none are absent. */
export async function loadRecords(ctx, scope) {
  const { records } = await ctx.db.one(recordsIn(ctx, scope));
  return groupBy(toRecords(records), record => record.memberId);
}
