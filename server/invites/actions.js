import { brokenRule } from '@awaybook/rules/errors/general';
import { MEMBER_COLUMNS } from '../access/caller.js';
import { daysAfter } from '../clock.js';
import { sql } from '../db/sql.js';
import { digest, randomCode } from '../secrets.js';

export async function invite({ db, org, vault, now }, { email, role }) {
  const code = randomCode(12);
  const saved = await db.one(sql`
    insert into invites (org_id, email, role, code_hash, sealed_code, expires_at)
    values (${org.id}, ${email}, ${role}, ${digest(code)}, ${vault.seal(code)}, ${daysAfter(
    now,
    7,
  )})
    returning id, org_id, email, role, expires_at`);
  return { ...saved, code };
}

export async function acceptInvite({ db, user, now, today }, { code }) {
  const used = await db.one(sql`
    delete from invites where code_hash = ${digest(code)} and email = ${
    user.email
  } and expires_at > ${now}
    returning org_id, role`);
  if (!used)
    throw brokenRule('wrong_code', 'This code is not valid. Ask for a new invitation.', 'code');
  return db.one(sql`
    insert into members as m (org_id, user_id, name, email, role, added_on)
    values (${used.orgId}, ${user.id}, ${user.name}, ${user.email}, ${used.role}, ${today})
    on conflict (org_id, email) do update set user_id = excluded.user_id, role = excluded.role
    returning ${MEMBER_COLUMNS}`);
}
