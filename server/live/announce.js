// Tells open apps which kinds of record to read again. PostgreSQL delivers it at the commit.
import { routing } from '../access/routing.js';
import { sql } from '../db/sql.js';

export const CHANNEL = 'awaybook_live';

const announceToEach = (ids, kinds) => sql`
  select count(pg_notify(${CHANNEL}, json_build_object('to', id, 'kinds', ${kinds}::text[])::text))
  from (${ids}) as audience (id)`;

/** To the holders of these ids: users, members, or all of an organization. */
export const announceTo = ({ db }, ids, kinds) =>
  db.run(announceToEach(sql`select unnest(${ids}::uuid[])`, kinds));

export const announceToEveryone = (ctx, kinds) => announceTo(ctx, [ctx.org.id], kinds);

/** To those concerned with these members' records: they, their reviewers and the admins. */
export function announceAbout(ctx, memberIds, kinds) {
  if (memberIds.length === 0) return Promise.resolve();
  const concerned = sql`
    with ${routing(ctx)}
    select unnest(${memberIds}::uuid[])
    union select id from reviewer where role = 'admin'
    union select reviewer_id from route
      where via not in ('unattended', 'admin') and member_id = any(${memberIds})`;
  return ctx.db.run(announceToEach(concerned, kinds));
}
