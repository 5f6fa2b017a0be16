import { isWaiting } from '@awaybook/rules/requests/states';
import { onlyReviewerId } from '../access/routing.js';
import { findMember } from '../access/standing.js';
import { sql } from '../db/sql.js';
import { decideRequests, decisionOn } from '../requests/decisions.js';
import { followUp } from '../requests/followUp.js';
import { requestsWhere } from '../requests/queries.js';
import { moveWeeks } from '../weeks/actions.js';
import { presentWeeks } from '../weeks/present.js';
import { weeksWithIds } from '../weeks/queries.js';
import { waitingItems } from './waiting.js';

/**
 * Nobody is left waiting for a reviewer who does not exist. When the last other one goes, or open
 * sickness grows into leave, the only admin's requests and weeks take effect.
 */
export async function settleUnreviewed(callerCtx) {
  const ctx = { ...callerCtx, member: null };
  const memberId = await onlyReviewerId(ctx);
  if (!memberId) return;

  await findMember(ctx, memberId, { lock: true });
  const { ids } = await ctx.db.one(sql`
    with ${waitingItems(ctx)}
    select json_agg(id) as ids from waiting where member_id = ${memberId}`);
  if (!ids) return;

  // The latest wish goes first: a cancellation also ends new dates that were asked for before it.
  const requests = await requestsWhere(ctx, sql`r.id = any(${ids}) order by r.waiting_since desc`);
  const onLeave = requests.filter(request => request.giveBackDueOn);
  if (onLeave.length > 0) await followUp(ctx, onLeave);
  await decideRequests(
    ctx,
    requests.filter(isWaiting).map(request => decisionOn(ctx, request, 'approve')),
  );
  const weeks = await presentWeeks(ctx, await weeksWithIds(ctx, ids));
  await moveWeeks(ctx, weeks, { action: 'approved', status: 'approved' });
}
