import { emailTaken, wrongSignIn } from '@awaybook/rules/errors/account';
import { sql } from '../db/sql.js';
import { hasTwoFactor } from '../twoFactor/actions.js';
import { startChallenge } from '../twoFactor/challenges.js';
import { hashNewPassword, passwordMatches } from './passwords.js';
import { startSession } from './sessions.js';
import { insertUser, lockUser } from './users.js';

export async function signUp(ctx, { name, email, password }) {
  const passwordHash = await hashNewPassword(password);
  return ctx.db.transaction(async db => {
    const user = await insertUser({ ...ctx, db }, { name, email, passwordHash });
    if (!user) throw emailTaken();
    return startSession({ ...ctx, db }, user.id);
  });
}

async function admit(ctx, { id, passwordHash }) {
  // The password may have been changed while its hash was being checked.
  if ((await lockUser(ctx, id))?.passwordHash !== passwordHash) throw wrongSignIn();
  return (await hasTwoFactor(ctx, id)) ? startChallenge(ctx, id) : startSession(ctx, id);
}

export async function signIn(ctx, { email, password }) {
  const user = await ctx.db.one(sql`select id, password_hash from users where email = ${email}`);
  if (!(await passwordMatches(user?.passwordHash, password))) throw wrongSignIn();
  return ctx.db.transaction(db => admit({ ...ctx, db }, user));
}
