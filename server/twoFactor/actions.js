import { notAllowed } from '@awaybook/rules/errors/general';
import { twoFactorAlreadyOn, twoFactorOff, wrongFirstCode } from '@awaybook/rules/errors/twoFactor';
import { isCurrent } from '@awaybook/rules/roles';
import { BACKUP_CODE_COUNT } from '@awaybook/rules/twoFactor';
import { findMember } from '../access/standing.js';
import { mailTwoFactorOff } from '../auth/mails.js';
import { confirmPassword, lockUser } from '../auth/users.js';
import { sql } from '../db/sql.js';
import { announceTo } from '../live/announce.js';
import { newAuthenticator, stepOfCode } from './authenticator.js';
import { newBackupCodes } from './backupCodes.js';
import { deleteTwoFactor, findTwoFactor, updateTwoFactor } from './queries.js';

export async function describeTwoFactor(ctx, userId) {
  const twoFactor = await findTwoFactor(ctx, userId);
  if (!twoFactor?.enabled) return { enabled: false, usedCount: 0 };
  return { enabled: true, usedCount: BACKUP_CODE_COUNT - twoFactor.backupCodeHashes.length };
}

export const hasTwoFactor = async (ctx, userId) => (await describeTwoFactor(ctx, userId)).enabled;

export async function beginSetup(ctx, { password }) {
  const { db, user, vault } = ctx;
  await confirmPassword(ctx, password);
  if (await hasTwoFactor(ctx, user.id)) throw twoFactorAlreadyOn();

  const { setupKey, qrPayload } = newAuthenticator(user.email);
  const { backupCodes, backupCodeHashes } = await newBackupCodes();
  await deleteTwoFactor(ctx, user.id);
  await db.run(sql`
    insert into two_factor (user_id, sealed_key, backup_code_hashes)
    values (${user.id}, ${vault.seal(setupKey)}, ${backupCodeHashes})`);
  return { setupKey, qrPayload, backupCodes };
}

export async function confirmSetup(ctx, { code }) {
  const userId = ctx.user.id;
  await lockUser(ctx, userId);
  const twoFactor = await findTwoFactor(ctx, userId);
  if (!twoFactor) throw twoFactorOff();
  if (twoFactor.enabled) throw twoFactorAlreadyOn();

  const lastStep = stepOfCode(ctx, twoFactor, code);
  if (!lastStep) throw wrongFirstCode();
  await updateTwoFactor(ctx, userId, { enabled: true, lastStep });
  await announceTo(ctx, [userId], ['me']);
  return describeTwoFactor(ctx, userId);
}

export async function renewBackupCodes(ctx, { password }) {
  await confirmPassword(ctx, password);
  if (!(await hasTwoFactor(ctx, ctx.user.id))) throw twoFactorOff();
  const { backupCodes, backupCodeHashes } = await newBackupCodes();
  await updateTwoFactor(ctx, ctx.user.id, { backupCodeHashes });
  return { backupCodes };
}

async function turnOff(ctx, user, adminName) {
  if (!user || !(await hasTwoFactor(ctx, user.id))) throw twoFactorOff();
  await deleteTwoFactor(ctx, user.id);
  await mailTwoFactorOff(ctx, user.email, adminName);
  await announceTo(ctx, [user.id], ['me']);
  return describeTwoFactor(ctx, user.id);
}

export async function turnOffOwn(ctx, { password }) {
  await confirmPassword(ctx, password);
  return turnOff(ctx, ctx.user);
}

/** The account of someone who has left is no longer their former employer's business. */
async function userIdOfMember(ctx, memberId) {
  const member = await findMember(ctx, memberId);
  return isCurrent(member, ctx.today) ? member.userId : null;
}

export async function describeForMember(ctx, memberId) {
  return { enabled: await hasTwoFactor(ctx, await userIdOfMember(ctx, memberId)) };
}

export async function turnOffForMember(ctx, memberId) {
  if (memberId === ctx.member.id) {
    throw notAllowed('Turn off your own two-factor sign-in under Security, with your password.');
  }
  const user = await lockUser(ctx, await userIdOfMember(ctx, memberId));
  return turnOff(ctx, user, ctx.member.name);
}
