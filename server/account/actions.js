import { emailOfColleague, emailTaken } from '@awaybook/rules/errors/account';
import { mailAddressChanged } from '../auth/mails.js';
import { replacePassword } from '../auth/passwordReset.js';
import { hashNewPassword } from '../auth/passwords.js';
import { revokeLinksAndChallenges, revokeOtherAccess } from '../auth/sessions.js';
import { confirmPassword, lockUser } from '../auth/users.js';
import { assignments, sql } from '../db/sql.js';
import { announceAbout, announceTo } from '../live/announce.js';
import { describeAccount } from './queries.js';

const UNIQUE_VIOLATION = '23505';

const refuseDuplicate = refusal => error => {
  throw error.code === UNIQUE_VIOLATION ? refusal() : error;
};

/** The member follows the account while they belong; a former employer's record stays as it was. */
async function updateMember(ctx, { name, email }) {
  if (!ctx.member) return;
  await ctx.db.run(
    sql`update members set ${assignments({ name, email })} where id = ${ctx.member.id}`,
  );
  await announceAbout(ctx, [ctx.member.id], ['members']);
}

async function updateUser(ctx, { name, email, emailNotices }) {
  await ctx.db.run(sql`
    update users set ${assignments({ name, email, email_notices: emailNotices })}
    where id = ${ctx.user.id}`);
  await announceTo(ctx, [ctx.user.id], ['me']);
}

export async function editAccount(ctx, { name, emailNotices }) {
  await updateUser(ctx, { name, emailNotices });
  if (name) await updateMember(ctx, { name });
  return describeAccount(ctx);
}

export async function changeEmail(ctx, { email, password }) {
  await confirmPassword(ctx, password);
  if (email !== ctx.user.email) {
    await updateUser(ctx, { email }).catch(refuseDuplicate(emailTaken));
    await updateMember(ctx, { email }).catch(refuseDuplicate(emailOfColleague));
    // What was mailed to the old address must not open the account any more.
    await revokeLinksAndChallenges(ctx, ctx.user.id);
    await mailAddressChanged(ctx, ctx.user.email, email);
  }
  return describeAccount(ctx);
}

export async function changePassword(ctx, { password, newPassword }) {
  await confirmPassword(ctx, password);
  await replacePassword(ctx, ctx.user, await hashNewPassword(newPassword, 'newPassword'));
  return describeAccount(ctx);
}

export async function signOutOtherDevices(ctx) {
  await lockUser(ctx, ctx.user.id);
  await revokeOtherAccess(ctx, ctx.user.id);
  return describeAccount(ctx);
}
