import { notFound } from '@awaybook/rules/errors/general';
import { currentMember } from '../access/routing.js';
import { dateIn } from '../clock.js';
import { pageOf } from '../db/paging.js';
import { sql, when } from '../db/sql.js';
import { linkTo } from '../mail/queue.js';

/** After a change of SECRET_KEY a mailed code still works, but `code` and `link` are null. */
export function presentInvite(ctx, { codeHash, sealedCode, ...invite }) {
  const code = ctx.vault.open(sealedCode);
  return {
    ...invite,
    code,
    link: code && linkTo(ctx, `/join?${new URLSearchParams({ code, email: invite.email })}`),
    expiresOn: dateIn(ctx.org.timeZone, invite.expiresAt),
    expired: invite.expiresAt <= ctx.now,
  };
}

/** The members who could be invited: they have an address, but no login and no open invitation. */
export const uninvitedMembers = ({ org, today, now }) => sql`
  select m.email, m.role from members m
  where m.org_id = ${org.id} and m.user_id is null and m.email is not null
    and ${currentMember('m', today)} and not exists (
      select from invites i where i.org_id = m.org_id and i.email = m.email and i.expires_at > ${now})`;

export async function listInvites(ctx, { email, cursor, limit }) {
  const { db, org } = ctx;
  const [rows, counts] = await Promise.all([
    db.all(sql`
      select i.*, m.id as member_id, m.name
      from invites i left join members m on m.org_id = i.org_id and m.email = i.email
      where i.org_id = ${org.id} ${when(email, sql`and i.email = ${email}`)}
        ${when(cursor, sql`and i.email > ${cursor?.[0]}`)}
      order by i.email limit ${limit + 1}`),
    db.one(sql`
      select (select count(*) from invites where org_id = ${org.id}) as total,
        (select count(*) from (${uninvitedMembers(ctx)}) m) as uninvited`),
  ]);
  const { items, nextCursor } = pageOf(rows, limit, invite => [invite.email]);
  return { items: items.map(invite => presentInvite(ctx, invite)), nextCursor, ...counts };
}

export async function findInvite({ db, org }, id) {
  const invite = await db.one(sql`
    select email, role from invites where id = ${id} and org_id = ${org.id}`);
  if (!invite) throw notFound('invitation');
  return invite;
}

export async function dropInvitesTo({ db, org }, emails) {
  if (emails.length === 0) return;
  await db.run(sql`delete from invites where org_id = ${org.id} and email = any(${emails})`);
}

/** Gives these members' open invitations the role that each now has. */
export async function matchInviteRoles({ db }, memberIds) {
  if (memberIds.length === 0) return;
  await db.run(sql`
    update invites i set role = m.role from members m
    where m.id = any(${memberIds}) and i.org_id = m.org_id and i.email = m.email`);
}
