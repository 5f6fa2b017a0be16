import { weekRange } from '@awaybook/rules/dates';
import { assertNearToday } from '@awaybook/rules/limits';
import { reviewersOf } from '../access/routing.js';

/** The Monday of a week that holds at least one date within reach. */
export function mondayWithinReach(isoWeek, today) {
  const { from, to } = weekRange(isoWeek);
  assertNearToday({ isoWeek: from < today ? to : from }, today);
  return from;
}

/** A deputy, and an approver who stands in for a missing second admin, see less of a week. */
export const isMaskedFor = ({ isSelf, manages }) => !isSelf && !manages;

/** Its reviewer may reopen an approved week, and its owner where it had none or nobody else can. */
export async function mayReopen(ctx, standing, { reviewerId, status }) {
  if (standing.isSelf) {
    if (status === 'approved' && !reviewerId) return true;
    // Everyone but an admin has the admins to turn to.
    if (ctx.member.role !== 'admin') return false;
    const reviewers = await reviewersOf(ctx, ctx.member.id, { confidential: false });
    return !reviewers.some(({ id, manages }) => manages || id === reviewerId);
  }
  const decidedIt = reviewerId === ctx.member.id;
  return standing.manages || (decidedIt && standing.mayDecide({ confidential: false }));
}
