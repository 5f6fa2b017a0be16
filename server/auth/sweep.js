import { raw, sql } from '../db/sql.js';

export async function sweepExpired({ db, now }) {
  for (const table of ['sessions', 'challenges', 'password_resets']) {
    await db.run(sql`delete from ${raw(table)} where expires_at <= ${now}`);
  }
  // The rate limiter reads the system's clock.
  await db.run(sql`delete from rate_limits where expire < ${Date.now()}`);
}
