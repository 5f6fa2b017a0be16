import { isWaiting } from '@awaybook/rules/requests/states';
import { findMember } from '../access/standing.js';
import { sql } from '../db/sql.js';
import { decide } from '../requests/decisions.js';
import { followUp } from '../requests/followUp.js';
import { findRequest } from '../requests/queries.js';
import { moveWeek } from '../weeks/actions.js';
import { presentWeeks } from '../weeks/present.js';
import { submittedWeeksOf } from '../weeks/queries.js';
import { waitingItems } from './waiting.js';

// The latest wish goes first: a cancellation also ends new dates that were asked for before it.
const itemsOfOnlyReviewer = ctx =>
  ctx.db.all(sql`
    with ${waitingItems(ctx)}
    select kind, id, member_id from waiting
    where member_id = (
      select id from reviewer admin
      where role = 'admin' and not exists (select from reviewer where id <> admin.id))
    order by kind = 'giveBack' desc, since desc`);

/**
 * Nobody is left waiting for a reviewer who does not exist. When the last other one goes, or open
 * sickness grows into leave, the only admin's requests and weeks take effect.
 */
export async function settleUnreviewed(callerCtx) {
  const ctx = { ...callerCtx, member: null };
  const items = await itemsOfOnlyReviewer(ctx);
  if (items.length === 0) return;

  const admin = await findMember(ctx, items[0].memberId, { lock: true });
  for (const { id } of items.filter(({ kind }) => kind !== 'week')) {
    const request = await findRequest(ctx, id);
    await (isWaiting(request) ? decide(ctx, request, 'approve') : followUp(ctx, [request]));
  }
  for (const week of await presentWeeks(ctx, await submittedWeeksOf(ctx, admin.id))) {
    await moveWeek(ctx, week, { action: 'approved', status: 'approved' });
  }
}
