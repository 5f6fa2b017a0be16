// What every change of status shares.
import { isApproved, isLive } from '@awaybook/rules/coverage';
import { assertUnchanged, isWaiting } from '@awaybook/rules/requests/states';
import { describeDates } from '@awaybook/rules/requests/wording';
import { memberToActFor, standingToDecide } from '../access/standing.js';
import { recordHistory } from '../history/history.js';
import { announceAbout } from '../live/announce.js';
import { followUp } from './followUp.js';
import { findRequest, markCancelled, updateRequests } from './queries.js';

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

export const requestToDecide = (ctx, id, seen) => openWith(standingToDecide, ctx, id, seen);

/**
 * The history lines of the requests that are cancelled when this one gets a status: the leave that
 * new dates change, or the new dates of leave that is cancelled.
 */
export function endedAlongWith(request, status) {
  const { replaces, replacedBy } = request;
  if (replaces && isLive(replaces) && status === 'approved') {
    const comment = `Now ${describeDates(request)}.`;
    return [{ subjectId: replaces.id, action: 'replaced', comment }];
  }
  if (replacedBy && status === 'cancelled') {
    const comment = 'The leave that it would have changed was cancelled.';
    return [{ subjectId: replacedBy.id, action: 'cancelled', comment }];
  }
  return [];
}

/** Cancels the subjects of some history lines. */
export async function cancelSubjects(ctx, lines) {
  if (lines.length === 0) return;
  await markCancelled(
    ctx,
    lines.map(line => line.subjectId),
  );
  await recordHistory(ctx, lines);
}

function withoutOvertaken(steps) {
  const moved = new Set();
  return steps.filter(({ request, status }) => {
    if (moved.has(request.id)) return false;
    moved.add(request.id);
    for (const line of endedAlongWith(request, status)) moved.add(line.subjectId);
    return true;
  });
}

/**
 * Takes steps, [{ request, status, action, comment, columns }], with all that follows from them, and
 * gives those taken, each with its `saved` request. One is left out where an earlier one has moved
 * or cancelled its request. `columns` are saved along.
 */
export async function takeSteps(ctx, wanted) {
  const steps = withoutOvertaken(wanted);
  if (steps.length === 0) return [];

  await cancelSubjects(
    ctx,
    steps.flatMap(({ request, status }) => endedAlongWith(request, status)),
  );
  const saved = await updateRequests(
    ctx,
    steps.map(({ request, status, columns }) => ({
      id: request.id,
      status,
      waiting_since: isWaiting({ status }) ? ctx.now : null,
      ...columns,
    })),
  );
  await recordHistory(
    ctx,
    steps.map(({ request, action, comment }) => ({
      subjectId: request.id,
      action,
      comment: comment || null,
    })),
  );

  const bothWays = [...steps.map(step => step.request), ...saved];
  const owners = saved.map(request => request.memberId);
  // An undecided cancellation counts as approved, so its coming and going changes no figure.
  await (bothWays.every(isApproved)
    ? announceAbout(ctx, owners, ['requests', 'approvals'])
    : followUp(ctx, bothWays));
  return steps.map((step, index) => ({ ...step, saved: saved[index] }));
}

export const takeStep = async (ctx, request, step) =>
  (await takeSteps(ctx, [{ request, ...step }]))[0].saved;
