import { invalidField } from '@awaybook/rules/errors/general';
import { alreadySignsIn } from '@awaybook/rules/errors/invites';
import { hasLeft } from '@awaybook/rules/errors/members';
import { INVITE_DAYS, invitationText } from '@awaybook/rules/invites';
import { isCurrent } from '@awaybook/rules/roles';
import { MEMBER_COLUMNS } from '../access/caller.js';
import { daysAfter } from '../clock.js';
import { json, sql } from '../db/sql.js';
import { announceAbout } from '../live/announce.js';
import { queueMail } from '../mail/queue.js';
import { addMember } from '../members/actions.js';
import { digest, randomCode } from '../secrets.js';
import { dropInvitesTo, findInvite, presentInvite, uninvitedMembers } from './queries.js';

const CODE_LENGTH = 12;

const tellAdmins = ctx => announceAbout(ctx, [ctx.member.id], ['invites', 'members']);

/** Mails a new code to each of [{ email, role }]. Their earlier codes stop working. */
async function inviteMany(ctx, people) {
  const { db, org, vault, now } = ctx;
  const coded = people.map(({ email, role }) => {
    const code = randomCode(CODE_LENGTH);
    return { email, role, hash: digest(code).toString('hex'), sealed: vault.seal(code) };
  });
  const saved = await db.all(sql`
    insert into invites (org_id, email, role, code_hash, sealed_code, expires_at)
    select ${org.id}, email, role, decode(hash, 'hex'), sealed, ${daysAfter(now, INVITE_DAYS)}
    from jsonb_to_recordset(${json(coded)})
      as person (email text, role text, hash text, sealed text)
    on conflict (org_id, email) do update set role = excluded.role, code_hash = excluded.code_hash,
      sealed_code = excluded.sealed_code, expires_at = excluded.expires_at
    returning *`);

  const invites = saved.map(row => presentInvite(ctx, row));
  const names = { senderName: ctx.member.name, organizationName: org.name };
  await queueMail(
    ctx,
    invites.map(each => ({
      to: each.email,
      subject: `Join ${org.name} on Awaybook`,
      text: invitationText(each, names),
    })),
  );
  await tellAdmins(ctx);
  return invites;
}

/** With a name, the member is added at once. The role defaults to that of the member, if any. */
export async function invite(ctx, { email, role, ...details }) {
  const member = await ctx.db.one(sql`
    select ${MEMBER_COLUMNS} from members m where m.org_id = ${ctx.org.id} and m.email = ${email}`);
  if (member && !isCurrent(member, ctx.today)) throw hasLeft(member.name, 'email');
  if (member?.userId) throw alreadySignsIn(member.name);

  if (!details.name && Object.values(details).some(Boolean)) {
    throw invalidField('name', 'Enter their name.');
  }
  const invited = details.name ? await addMember(ctx, { ...details, email, role }) : member;
  const [sent] = await inviteMany(ctx, [{ email, role: role ?? member?.role ?? 'employee' }]);
  return { ...sent, memberId: invited?.id ?? null, name: invited?.name ?? null };
}

export async function inviteEveryone(ctx) {
  const invites = await inviteMany(ctx, await ctx.db.all(uninvitedMembers(ctx)));
  return { count: invites.length };
}

export const resendInvite = async (ctx, id) => invite(ctx, await findInvite(ctx, id));

export async function revokeInvite(ctx, id) {
  const { email } = await findInvite(ctx, id);
  await dropInvitesTo(ctx, [email]);
  await tellAdmins(ctx);
}
