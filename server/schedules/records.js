import { groupBy } from '@awaybook/rules/lists';
import { sql, when } from '../db/sql.js';
import { GIVEN_BACK, inScope, IS_LIVE } from '../requests/conditions.js';

/**
 * The waiting and approved records (see rules/coverage.js) of the members named, or else of
 * everyone, by member id and in date order. They carry no reason, and members with none are absent.
 * `where` is a further condition in SQL.
 */
export async function loadRecords({ db, org }, { memberIds, from, to, where } = {}) {
  const records = await db.all(sql`
    select id, member_id, leave_type_id, kind, status, start_date, end_date, expected_end_date,
      start_half, end_half, replaces_id, ${GIVEN_BACK} as given_back
    from requests r
    where ${inScope({ org }, { memberIds, from, to })} and ${IS_LIVE}
      ${when(where, sql`and (${where})`)}
    order by start_date, start_half`);
  return groupBy(records, record => record.memberId);
}
