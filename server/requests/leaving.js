import { formatDate } from '@awaybook/rules/format';
import { sql } from '../db/sql.js';
import { recordHistory } from '../history/history.js';
import { notify } from '../notices/send.js';
import { IS_LIVE } from './conditions.js';
import { followUp } from './followUp.js';
import { noticeToOwner } from './notices.js';
import { loadRequests } from './present.js';
import { requestsWhere, updateRequest } from './queries.js';
import { cancelSubjects } from './steps.js';

/**
 * Cancels a member's leave and home days that start after their last day, with any new dates that
 * were asked for them, and gives those cancelled. What spans the last day is left to a recount.
 */
export async function cancelLeaveAfter(ctx, member, lastDay) {
  const rows = await requestsWhere(
    ctx,
    sql`r.member_id = ${member.id} and r.kind <> 'sick' and ${IS_LIVE}
      and (r.start_date > ${lastDay} or r.status = 'pending' and exists (
        select from requests old where old.id = r.replaces_id and old.start_date > ${lastDay}))`,
  );
  if (rows.length === 0) return [];

  const ids = rows.map(row => row.id);
  const comment = `The last day of employment is ${formatDate(lastDay)}.`;
  await cancelSubjects(
    ctx,
    ids.map(subjectId => ({ subjectId, action: 'cancelled', comment })),
  );
  await notify(
    ctx,
    rows.map(row => noticeToOwner(ctx, row, 'cancelled', { detail: comment })),
  );
  await followUp(ctx, rows);
  return loadRequests(ctx, ids);
}

/** Sickness with no end must not start again when someone comes back. A recount is to follow. */
export async function endOpenSickness(ctx, member, lastDay) {
  const rows = await requestsWhere(
    ctx,
    sql`r.member_id = ${member.id} and r.reach = 'infinity' and ${IS_LIVE} and r.start_date <= ${lastDay}`,
  );
  const comment = `It ended with the employment, on ${formatDate(lastDay)}.`;
  for (const { id } of rows) {
    await updateRequest(ctx, id, { end_date: lastDay });
    await recordHistory(ctx, [{ subjectId: id, action: 'recovered', comment }]);
  }
}
