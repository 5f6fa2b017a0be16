import { lastAdminStays } from '@awaybook/rules/errors/account';
import { currentMember } from '../access/routing.js';
import { confirmPassword } from '../auth/users.js';
import { sql } from '../db/sql.js';
import { announceTo, announceToEveryone } from '../live/announce.js';
import { otherAdmins } from './queries.js';

/** What deleting the caller's account would do, or why it cannot be done yet. */
export async function previewDeletion(ctx) {
  const { db, member, today } = ctx;
  const loginOnly = { obstacle: null, deletesOrganization: false, formerMembers: 0 };
  if (member?.role !== 'admin' || (await otherAdmins(ctx)).length > 0) return loginOnly;

  const others = await db.one(sql`
    select count(*) as total, count(*) filter (where ${currentMember('m', today)}) as current
    from members m where org_id = ${member.orgId} and id <> ${member.id}`);
  return others.current > 0
    ? { ...loginOnly, obstacle: lastAdminStays().message }
    : { ...loginOnly, deletesOrganization: true, formerMembers: others.total };
}

export async function deleteAccount(ctx, { password }) {
  const { db, user, member, org } = ctx;
  await confirmPassword(ctx, password);
  const { obstacle, deletesOrganization } = await previewDeletion(ctx);
  if (obstacle) throw lastAdminStays();

  if (deletesOrganization) {
    await db.run(sql`delete from organizations where id = ${org.id}`);
  } else if (member) {
    // Nothing may wait for a reviewer who can no longer sign in.
    await db.run(sql`update members set role = 'employee' where id = ${member.id}`);
    await announceToEveryone(ctx, ['me', 'members', 'approvals']);
  }
  await db.run(sql`delete from users where id = ${user.id}`);
  await announceTo(ctx, [user.id], ['me']);
}
