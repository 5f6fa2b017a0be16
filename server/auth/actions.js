import { emailTaken, wrongSignIn } from '@awaybook/rules/errors/account';
import { sql } from '../db/sql.js';
import { hasTwoFactor } from '../twoFactor/actions.js';
import { startChallenge } from '../twoFactor/challenges.js';
import { hashNewPassword, passwordMatches } from './passwords.js';
import { startSession } from './sessions.js';
import { lockUser } from './users.js';

export async function signUp(ctx, { name, email, password }) {
  const passwordHash = await hashNewPassword(password);
  return ctx.db.transaction(async db => {
    const user = await db.one(sql`
      insert into users (email, name, password_hash, created_at)
      values (${email}, ${name}, ${passwordHash}, ${ctx.now})
      on conflict (email) do nothing returning id`);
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
