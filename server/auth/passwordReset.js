import { resetLinkExpired } from '@awaybook/rules/errors/account';
import { minutesAfter } from '../clock.js';
import { sql } from '../db/sql.js';
import { digest, randomToken } from '../secrets.js';
import { updateTwoFactor } from '../twoFactor/queries.js';
import { mailPasswordChanged, mailResetLink } from './mails.js';
import { hashNewPassword } from './passwords.js';
import { revokeOtherAccess } from './sessions.js';
import { lockUser } from './users.js';

const LINK_MINUTES = 60;

/** Answers the same whether or not the address has an account. */
export async function sendResetLink(ctx, { email }) {
  const token = randomToken();
  const known = await ctx.db.run(sql`
    insert into password_resets (token_hash, user_id, expires_at)
    select ${digest(token)}, id, ${minutesAfter(ctx.now, LINK_MINUTES)}
    from users where email = ${email} for share`);
  if (known) await mailResetLink(ctx, email, token);
}

export async function replacePassword(ctx, user, passwordHash) {
  await ctx.db.run(sql`update users set password_hash = ${passwordHash} where id = ${user.id}`);
  await revokeOtherAccess(ctx, user.id);
  await mailPasswordChanged(ctx, user.email);
}

export async function resetPassword(ctx, { token, password }) {
  const link = sql`password_resets where token_hash = ${digest(token)} and expires_at > ${ctx.now}`;
  const user = await lockUser(ctx, sql`(select user_id from ${link})`);
  // A simultaneous reset may have used the link while this one waited for the lock.
  if (!user || !(await ctx.db.run(sql`delete from ${link}`))) throw resetLinkExpired();

  await replacePassword(ctx, user, await hashNewPassword(password));
  // Otherwise whoever holds the mailbox would have both factors.
  await updateTwoFactor(ctx, user.id, { takesMailedCodes: false });
}
