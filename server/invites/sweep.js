import { daysAfter } from '../clock.js';
import { sql } from '../db/sql.js';

/** An expired invite stays listed for a month, so that an admin can see it and send it again. */
export const sweepInvites = ({ db, org, now }) =>
  db.run(sql`delete from invites where org_id = ${org.id} and expires_at < ${daysAfter(now, -30)}`);
