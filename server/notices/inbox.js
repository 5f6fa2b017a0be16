import { daysAfter } from '../clock.js';
import { pageOf } from '../db/paging.js';
import { sql, when } from '../db/sql.js';
import { announceTo } from '../live/announce.js';

const KEPT_DAYS = 365;

/** The caller's notices, newest first. */
export async function listNotices({ db, member }, { cursor, limit }) {
  const rows = await db.all(sql`
    select id, kind, text, detail, path, created_at, read_at is null as unread
    from notices where member_id = ${member.id} ${when(cursor, sql`and id < ${cursor?.[0]}`)}
    order by id desc limit ${limit + 1}`);
  return pageOf(rows, limit, notice => [notice.id]);
}

export const countUnread = ({ db, member }) =>
  db.one(sql`select count(*) from notices where member_id = ${member.id} and read_at is null`);

/** `throughId` is the newest notice that the caller has seen; any since then stays unread. */
export async function markRead(ctx, { throughId }) {
  const { db, member, now } = ctx;
  const marked = await db.run(sql`
    update notices set read_at = ${now}
    where member_id = ${member.id} and read_at is null
      ${when(throughId, sql`and id <= ${throughId}`)}`);
  if (marked > 0) await announceTo(ctx, [member.id], ['notices']);
  return countUnread(ctx);
}

export const sweepNotices = ({ db, now }) =>
  db.run(sql`delete from notices where created_at < ${daysAfter(now, -KEPT_DAYS)}`);
