// The second step of signing in.
import { tooManyTries } from '@awaybook/rules/errors/general';
import { challengeExpired, noMailedCodes, wrongCode } from '@awaybook/rules/errors/twoFactor';
import {
  CHALLENGE_MINUTES,
  CODE_DIGITS,
  LOCK_MINUTES,
  WRONG_CODES_TO_LOCK,
} from '@awaybook/rules/twoFactor';
import { mailSignInCode } from '../auth/mails.js';
import { startSession } from '../auth/sessions.js';
import { lockUser } from '../auth/users.js';
import { minutesAfter } from '../clock.js';
import { sql } from '../db/sql.js';
import { digest, randomCode, randomToken } from '../secrets.js';
import { stepOfCode } from './authenticator.js';
import { hashesWithout } from './backupCodes.js';
import { updateTwoFactor } from './queries.js';

// The challenge is stored nowhere, so a copy of the database is not enough to try every code.
const hashMailedCode = (challenge, code) => digest(`${challenge} ${code}`);

export async function startChallenge({ db, now }, userId) {
  const challenge = randomToken();
  await db.run(sql`
    insert into challenges (token_hash, user_id, expires_at)
    values (${digest(challenge)}, ${userId}, ${minutesAfter(now, CHALLENGE_MINUTES)})`);
  return { secondFactorRequired: true, challenge };
}

/** Locks the account before reading its codes, so that simultaneous tries are judged in turn. */
async function resumeChallenge(ctx, challenge) {
  const isOpen = sql`token_hash = ${digest(challenge)} and expires_at > ${ctx.now}`;
  const user = await lockUser(ctx, sql`(select user_id from challenges where ${isOpen})`);
  const twoFactor = await ctx.db.one(sql`
    select two_factor.*, mailed_code_hash
    from challenges join two_factor using (user_id) where ${isOpen}`);
  if (!twoFactor) throw challengeExpired();
  if (twoFactor.lockedUntil > ctx.now) {
    const seconds = Math.ceil((twoFactor.lockedUntil - ctx.now) / 1000);
    throw tooManyTries(Math.min(seconds, LOCK_MINUTES * 60));
  }
  return { user, twoFactor };
}

export async function mailCode(ctx, { challenge }) {
  const { user, twoFactor } = await resumeChallenge(ctx, challenge);
  if (!twoFactor.takesMailedCodes) throw noMailedCodes();
  const code = randomCode(CODE_DIGITS, '0123456789');
  await ctx.db.run(sql`
    update challenges set mailed_code_hash = ${hashMailedCode(challenge, code)},
      expires_at = ${minutesAfter(ctx.now, CHALLENGE_MINUTES)}
    where token_hash = ${digest(challenge)}`);
  await mailSignInCode(ctx, user.email, code);
  return { email: user.email };
}

/** The changes that use a right code up, or null for a wrong one. */
async function spendCode(ctx, twoFactor, { challenge, code }) {
  // A mailed code goes with its challenge.
  if (twoFactor.mailedCodeHash?.equals(hashMailedCode(challenge, code))) return {};
  const lastStep = stepOfCode(ctx, twoFactor, code);
  if (lastStep) return { lastStep, takesMailedCodes: true };
  const backupCodeHashes = await hashesWithout(twoFactor.backupCodeHashes, code);
  return backupCodeHashes && { backupCodeHashes, takesMailedCodes: true };
}

async function countWrongCode(ctx, { userId, wrongCodes }) {
  const triesLeft = WRONG_CODES_TO_LOCK - wrongCodes - 1;
  if (triesLeft > 0) {
    await updateTwoFactor(ctx, userId, { wrongCodes: wrongCodes + 1 });
    return wrongCode(triesLeft);
  }
  const lockedUntil = minutesAfter(ctx.now, LOCK_MINUTES);
  await updateTwoFactor(ctx, userId, { wrongCodes: 0, lockedUntil });
  return tooManyTries(LOCK_MINUTES * 60);
}

async function judgeCode(ctx, attempt) {
  const { user, twoFactor } = await resumeChallenge(ctx, attempt.challenge);
  const spent = await spendCode(ctx, twoFactor, attempt);
  if (!spent) return { refusal: await countWrongCode(ctx, twoFactor) };

  await updateTwoFactor(ctx, user.id, { ...spent, wrongCodes: 0 });
  await ctx.db.run(sql`delete from challenges where token_hash = ${digest(attempt.challenge)}`);
  return startSession(ctx, user.id);
}

/** Refuses a wrong code only after the commit, since a rollback would undo its count. */
export async function finishSignIn(ctx, attempt) {
  const { refusal, token } = await ctx.db.transaction(db => judgeCode({ ...ctx, db }, attempt));
  if (refusal) throw refusal;
  return { token };
}
