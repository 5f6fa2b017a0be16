import { lastAdminStays } from '@awaybook/rules/errors/account';
import { settleUnreviewed } from '../approvals/unreviewed.js';
import { confirmPassword } from '../auth/users.js';
import { sql } from '../db/sql.js';
import { announceTo, announceToEveryone } from '../live/announce.js';
import { hasOtherAdmin } from '../members/lastAdmin.js';
import { deleteOrganization, isSoleMember } from '../organizations/deletion.js';

/** What deleting the caller's account would do, or why it cannot be done yet. */
export async function previewDeletion(ctx) {
  const { member } = ctx;
  const isLastAdmin = member?.role === 'admin' && !(await hasOtherAdmin(ctx, [member.id]));
  const deletesOrganization = isLastAdmin && (await isSoleMember(ctx, member));
  const obstacle = isLastAdmin && !deletesOrganization ? lastAdminStays().message : null;
  return { obstacle, deletesOrganization };
}

export async function deleteAccount(ctx, { password }) {
  const { db, user, member, org } = ctx;
  await confirmPassword(ctx, password);
  const { obstacle, deletesOrganization } = await previewDeletion(ctx);
  if (obstacle) throw lastAdminStays();

  if (deletesOrganization) {
    await deleteOrganization(ctx, org.id);
  } else if (member) {
    // Nothing may wait for a reviewer who can no longer sign in.
    await db.run(sql`update members set role = 'employee' where id = ${member.id}`);
    await settleUnreviewed(ctx);
    await announceToEveryone(ctx, ['me', 'members', 'approvals']);
  }
  await db.run(sql`delete from users where id = ${user.id}`);
  await announceTo(ctx, [user.id], ['me']);
}
