import { alreadyChanged } from '@awaybook/rules/errors/general';
import {
  expiredInvite,
  inviteForAnother,
  unconfirmedDeletion,
  unknownInvite,
} from '@awaybook/rules/errors/invites';
import { alreadyMember } from '@awaybook/rules/errors/organization';
import { MEMBER_COLUMNS } from '../access/caller.js';
import { currentMember } from '../access/routing.js';
import { dateIn } from '../clock.js';
import { lockOrganization } from '../db/locks.js';
import { sql } from '../db/sql.js';
import { announceAbout, announceTo, announceToEveryone } from '../live/announce.js';
import { claimAccount } from '../members/claimAccount.js';
import { deleteOrganization, isSoleMember } from '../organizations/deletion.js';
import { digest } from '../secrets.js';

async function openInvite({ db, now }, code) {
  const invite = await db.one(sql`
    select i.id, i.org_id, i.email, i.role, i.expires_at, o.name as organization_name, o.time_zone
    from invites i join organizations o on o.id = i.org_id where i.code_hash = ${digest(code)}`);
  if (!invite) throw unknownInvite();
  if (invite.expiresAt <= now) throw expiredInvite();
  return invite;
}

/** It keeps the address to itself, so that a code alone is not enough to sign up and join. */
export async function previewInvite(ctx, { code }) {
  const { organizationName, role } = await openInvite(ctx, code);
  return { organizationName, role };
}

/** Only an organization that was made by mistake, with nobody else in it, can be left this way. */
async function giveUpMembership(ctx, invite, { confirmed }) {
  const membership = await claimAccount(ctx);
  if (!membership) return;
  if (membership.orgId !== ctx.org?.id) throw alreadyChanged();
  if (membership.orgId === invite.orgId || !(await isSoleMember(ctx, membership))) {
    throw alreadyMember(ctx.org.name);
  }
  if (!confirmed) throw unconfirmedDeletion(ctx.org.name);
  await deleteOrganization(ctx, membership.orgId);
}

/** Links the account to the member with its address, or else adds one. */
async function join({ db, user, now }, invite) {
  const today = dateIn(invite.timeZone, now);
  const member = await db.one(sql`
    insert into members as m (org_id, user_id, name, email, role, added_on, joined_on)
    values (${invite.orgId}, ${user.id}, ${user.name}, ${user.email}, ${invite.role},
      ${today}, ${today})
    on conflict (org_id, email) do update
      set user_id = excluded.user_id, role = excluded.role, joined_on = excluded.joined_on
      where m.user_id is null and ${currentMember('m', today)}
    returning ${MEMBER_COLUMNS}, (select name from teams where id = m.team_id) as team`);
  if (!member) throw expiredInvite();
  await db.run(sql`delete from invites where id = ${invite.id}`);

  const joined = { db, today, org: { id: invite.orgId } };
  await Promise.all([
    announceToEveryone(joined, ['members', 'approvals']),
    announceAbout(joined, [member.id], ['me', 'invites']),
    announceTo(joined, [user.id], ['me']),
  ]);
  return member;
}

export async function acceptInvite(ctx, { code, deleteMyOrganization }) {
  const { orgId, email } = await openInvite(ctx, code);
  if (email !== ctx.user.email) throw inviteForAnother(ctx.user.email);

  return ctx.db.transaction(async db => {
    // Always in the same order, or two people joining each other's would wait for ever.
    for (const id of [orgId, ctx.org?.id].filter(Boolean).sort()) {
      await lockOrganization(db, id, { exclusive: true });
    }
    const locked = { ...ctx, db };
    const invite = await openInvite(locked, code);
    await giveUpMembership(locked, invite, { confirmed: deleteMyOrganization });
    return join(locked, invite);
  });
}
