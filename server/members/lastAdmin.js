import { sql } from '../db/sql.js';

/**
 * Whether an admin other than these members will be there for good. One with a leaving date or
 * with no login does not count: sooner or later nobody could run the organization.
 */
export async function hasOtherAdmin({ db, org }, memberIds) {
  const other = await db.one(sql`
    select from members
    where org_id = ${org.id} and role = 'admin' and active and end_date is null
      and user_id is not null and id <> all(${memberIds})
    limit 1`);
  return Boolean(other);
}
