import { alreadyChanged } from '@awaybook/rules/errors/general';
import { isCurrent } from '@awaybook/rules/roles';
import { MEMBER_COLUMNS } from '../access/caller.js';
import { dateIn } from '../clock.js';
import { sql } from '../db/sql.js';

/**
 * Readies the caller's account for a new membership, of which it can have one. Locks the account,
 * unlinks a membership that has ended, and gives the one that still stands in the way, if any.
 */
export async function claimAccount({ db, user, now }) {
  const account = await db.one(sql`
    select from users where id = ${user.id} and email = ${user.email} for no key update`);
  if (!account) throw alreadyChanged();

  const membership = await db.one(sql`
    select ${MEMBER_COLUMNS}, o.name as organization_name, o.time_zone
    from members m join organizations o on o.id = m.org_id
    where m.user_id = ${user.id} for no key update of m`);
  if (!membership || isCurrent(membership, dateIn(membership.timeZone, now))) return membership;
  await db.run(sql`update members set user_id = null where id = ${membership.id}`);
  return undefined;
}
