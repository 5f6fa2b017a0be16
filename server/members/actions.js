import { randomUUID } from 'node:crypto';
import { hasRecords, lastAdmin } from '@awaybook/rules/errors/members';
import { distinct } from '@awaybook/rules/lists';
import { findMember } from '../access/standing.js';
import { settleUnreviewed } from '../approvals/unreviewed.js';
import { sql } from '../db/sql.js';
import { dropInvitesTo } from '../invites/queries.js';
import { announceAbout, announceToEveryone } from '../live/announce.js';
import { hasOtherAdmin } from './lastAdmin.js';
import { presentMember } from './queries.js';
import { saveMembers } from './save.js';

export async function addMember(ctx, fields) {
  const id = randomUUID();
  await saveMembers(ctx, { added: [{ ...fields, id }] });
  return presentMember(ctx, id);
}

export async function changeMember(ctx, id, changes) {
  const effects = await saveMembers(ctx, { changed: [{ ...changes, id }] });
  return { ...(await presentMember(ctx, id)), ...effects };
}

export const moveMembers = (ctx, { memberIds, ...place }) =>
  saveMembers(ctx, { changed: distinct(memberIds).map(id => ({ ...place, id })) });

/** For someone added by mistake. Whoever has joined or has records is deactivated instead. */
export async function removeMember(ctx, id) {
  const { db } = ctx;
  const member = await findMember(ctx, id);
  if (!(await hasOtherAdmin(ctx, [id]))) throw lastAdmin();
  const removed = await db.run(sql`
    delete from members m where id = ${id} and user_id is null and joined_on is null
      and not exists (select from requests where member_id = m.id)
      and not exists (select from entries where member_id = m.id)
      and not exists (select from weeks where member_id = m.id and status <> 'draft')`);
  if (!removed) throw hasRecords(member.name);

  await db.run(sql`update members set approver_id = null where approver_id = ${id}`);
  await db.run(sql`update teams set lead_id = null where lead_id = ${id}`);
  await dropInvitesTo(ctx, [member.email]);
  await settleUnreviewed(ctx);
  await announceToEveryone(ctx, ['members', 'teams', 'approvals', 'deputies', 'reports']);
  await announceAbout(ctx, [id], ['me', 'invites']);
}
