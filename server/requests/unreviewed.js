import { isWaiting } from '@awaybook/rules/requests/states';
import { currentMember, needsReviewer } from '../access/routing.js';
import { findMember } from '../access/standing.js';
import { sql } from '../db/sql.js';
import { decide } from './decisions.js';
import { followUp } from './followUp.js';
import { findRequest, IS_WAITING } from './queries.js';

const waitingByAdmin = ({ db, org, today }) =>
  db.all(sql`
    select m.id as member_id, array_agg(r.id order by r.waiting_since desc)::text[] as ids
    from members m join requests r on r.org_id = m.org_id and r.member_id = m.id
    where m.org_id = ${org.id} and m.role = 'admin' and ${currentMember('m', today)}
      and (${IS_WAITING} or r.give_back_due_on <= ${today})
    group by m.id`);

/**
 * Nobody is left waiting for a reviewer who does not exist. When the last other one goes, or open
 * sickness grows into leave, the only admin's items take effect.
 */
export async function settleUnreviewedRequests(callerCtx) {
  const ctx = { ...callerCtx, member: null };
  for (const { memberId, ids } of await waitingByAdmin(ctx)) {
    if (await needsReviewer(ctx, memberId)) continue;
    await findMember(ctx, memberId, { lock: true });
    // The latest wish goes first: a cancellation also ends new dates that were asked for before it.
    for (const id of ids) {
      const request = await findRequest(ctx, id);
      await (isWaiting(request) ? decide(ctx, request, 'approve') : followUp(ctx, [request]));
    }
  }
}
