import { json, sql } from '../db/sql.js';

/** Notes what the caller did to requests or weeks: [{ subjectId, action, comment? }]. */
export async function recordHistory(ctx, lines) {
  if (lines.length === 0) return;
  await ctx.db.run(sql`
    insert into history (org_id, subject_id, actor_id, action, comment, at)
    select ${ctx.org.id}, line."subjectId", ${ctx.member?.id}, line.action, line.comment, ${ctx.now}
    from jsonb_to_recordset(${json(lines)}) as line ("subjectId" uuid, action text, comment text)`);
}

/** Oldest first: [{ action, comment, at, actorId, actorName }]. */
export const historyOf = ({ db }, subjectId) =>
  db.all(sql`
    select h.action, h.comment, h.at, h.actor_id,
      (select name from members where id = h.actor_id) as actor_name
    from history h where h.subject_id = ${subjectId} order by h.id`);

export const forgetHistory = ({ db }, subjectId) =>
  db.run(sql`delete from history where subject_id = ${subjectId}`);
