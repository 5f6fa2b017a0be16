import { addDays, earlier, nextDay } from './dates.js';
import {
  cannotApprove,
  hasLeft,
  leavesBeforeStart,
  ownApprover,
  signInAddress,
} from './errors/members.js';
import { assertNearToday } from './limits.js';
import { hasRole, isCurrent } from './roles.js';

export const NEW_MEMBER = Object.freeze({
  userId: null,
  email: null,
  role: 'employee',
  approverId: null,
  teamId: null,
  startDate: null,
  endDate: null,
  active: true,
});

const given = changes =>
  Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined));

/**
 * The dates on which someone who is reactivated was not employed, or null. Moving or clearing a
 * leaving date leaves no gap: that says they never left.
 */
function gapOnReturn({ endDate, deactivatedOn }, changes, today) {
  const lastDay = changes.active && earlier(endDate, deactivatedOn);
  if (!lastDay || nextDay(lastDay) >= today) return null;
  return {
    from: nextDay(lastDay),
    to: addDays(today, -1),
    afterLeaving: Boolean(endDate && endDate < today),
  };
}

/** The member as an admin's changes leave them, or a refusal. */
export function reviseMember(before, changes, today) {
  // A leaving date that has passed would go on locking out someone who is back.
  const returns = changes.active && before.endDate && before.endDate < today;
  const after = { ...before, ...(returns && { endDate: null }), ...given(changes) };
  const gap = gapOnReturn(before, changes, today);
  if (gap) after.gaps = [...(before.gaps ?? []).filter(({ from }) => from < gap.from), gap];

  if (before.userId && after.email !== before.email) throw signInAddress(before.name);
  if (after.approverId === after.id) throw ownApprover();
  if (after.endDate !== before.endDate) assertNearToday({ endDate: after.endDate }, today);
  if (after.startDate && after.endDate && after.endDate < after.startDate) {
    throw leavesBeforeStart(changes.endDate ? 'endDate' : 'startDate');
  }
  return after;
}

/** The last day of work that a change has just set, if it has set one. */
export function newLastDay(before, after, today) {
  if (before.active && !after.active && isCurrent({ ...after, active: true }, today)) return today;
  return after.endDate !== before.endDate ? after.endDate : null;
}

/** Refuses, at `field`, someone who cannot be named as an approver or a team's lead. */
export function assertCanApprove(member, today, field) {
  if (!isCurrent(member, today)) throw hasLeft(member.name, field);
  if (!hasRole(member, 'approver')) throw cannotApprove(member.name, field);
}
