import { sql } from '../db/sql.js';

export async function sweepExpired({ db, now }) {
  await db.run(sql`delete from sessions where expires_at <= ${now}`);
  // The rate limiter reads the system's clock.
  await db.run(sql`delete from rate_limits where expire < ${Date.now()}`);
}
