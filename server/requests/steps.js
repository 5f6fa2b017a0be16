// What every change of status shares.
import { isApproved } from '@awaybook/rules/coverage';
import { assertUnchanged, isWaiting } from '@awaybook/rules/requests/states';
import { describeDates } from '@awaybook/rules/requests/wording';
import { unattendedNote } from '../access/routing.js';
import { memberToActFor, memberToDecideFor } from '../access/standing.js';
import { recordHistory } from '../history/history.js';
import { announceAbout } from '../live/announce.js';
import { followUp } from './followUp.js';
import { findRequest, markCancelled, updateRequest } from './queries.js';

// The request names its member, and is read again once that member's lock is held.
async function openWith(lockMember, ctx, id, seen = {}) {
  const { memberId, private: confidential } = await findRequest(ctx, id);
  await lockMember(ctx, memberId, { confidential });
  const request = await findRequest(ctx, id);
  assertUnchanged(request, seen);
  return request;
}

/** A request that the caller may change, as its owner or on their behalf. */
export const requestToActOn = (ctx, id, seen) => openWith(memberToActFor, ctx, id, seen);

export const requestToDecide = (ctx, id, seen) => openWith(memberToDecideFor, ctx, id, seen);

async function cancelLinked(ctx, { id }, action, comment) {
  await markCancelled(ctx, [id]);
  await recordHistory(ctx, [{ subjectId: id, action, comment }]);
}

/** New dates that take effect cancel the leave that they change. */
export async function cancelReplaced(ctx, request) {
  if (!request.replaces) return;
  await cancelLinked(ctx, request.replaces, 'replaced', `Now ${describeDates(request)}.`);
}

/** Moves a request to a status, with all that follows from it. `columns` are saved along. */
export async function takeStep(ctx, request, { status, action, comment, columns }) {
  if (request.status === 'pending' && status === 'approved') await cancelReplaced(ctx, request);
  if (status === 'cancelled' && request.replacedBy) {
    const why = 'The leave that it would have changed was cancelled.';
    await cancelLinked(ctx, request.replacedBy, 'cancelled', why);
  }
  const saved = await updateRequest(ctx, request.id, {
    status,
    waiting_since: isWaiting({ status }) ? ctx.now : null,
    unattended: unattendedNote(ctx, request.memberId),
    ...columns,
  });
  await recordHistory(ctx, [{ subjectId: request.id, action, comment: comment || null }]);

  // An undecided cancellation counts as approved, so its coming and going changes no figure.
  await (isApproved(request) && isApproved(saved)
    ? announceAbout(ctx, [request.memberId], ['requests', 'approvals'])
    : followUp(ctx, [request, saved]));
  return saved;
}
