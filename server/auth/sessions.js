import { daysAfter } from '../clock.js';
import { sql } from '../db/sql.js';
import { announceTo } from '../live/announce.js';
import { digest, randomToken } from '../secrets.js';

const SESSION_DAYS = 60;

export async function startSession({ db, now }, userId) {
  const token = randomToken();
  await db.run(sql`
    insert into sessions (token_hash, user_id, expires_at)
    values (${digest(token)}, ${userId}, ${daysAfter(now, SESSION_DAYS)})`);
  return { token };
}

/** A sign-in that is in use does not expire. It is written once a day at most. */
export async function renewSession({ db, now, session }) {
  if (session.expiresAt > daysAfter(now, SESSION_DAYS - 1)) return;
  await db.run(sql`
    update sessions set expires_at = ${daysAfter(now, SESSION_DAYS)}
    where token_hash = ${session.tokenHash}`);
}

export async function endSession(ctx) {
  await ctx.db.run(sql`delete from sessions where token_hash = ${ctx.session.tokenHash}`);
  await announceTo(ctx, [ctx.user.id], ['me']);
}

/** Ends every way into an account but the caller's own: devices, half-done sign-ins, reset links. */
export async function revokeOtherAccess(ctx, userId) {
  await ctx.db.run(sql`
    delete from sessions
    where user_id = ${userId} and token_hash is distinct from ${ctx.session?.tokenHash ?? null}`);
  await revokeLinksAndChallenges(ctx, userId);
  await announceTo(ctx, [userId], ['me']);
}

export async function revokeLinksAndChallenges({ db }, userId) {
  await db.run(sql`delete from password_resets where user_id = ${userId}`);
  await db.run(sql`delete from challenges where user_id = ${userId}`);
}
