import { statusAfter } from '@awaybook/rules/requests/states';
import { notify } from '../notices/send.js';
import { noticeToOwner } from './notices.js';
import { presentSaved } from './present.js';
import { requestToDecide, takeSteps } from './steps.js';

// By the status that a decision leads to: the word for its history line, and the owner's notice.
const OUTCOMES = {
  approve: {
    approved: { action: 'approved', event: 'approved' },
    cancelled: { action: 'cancelled', event: 'cancellationApproved' },
  },
  reject: {
    rejected: { action: 'rejected', event: 'rejected' },
    approved: { action: 'cancellationRejected', event: 'cancellationRejected' },
  },
};

/** The step that approves or rejects a waiting request or cancellation. */
export function decisionOn(ctx, request, verb, comment) {
  const status = statusAfter(verb, request.status);
  const columns = { reviewer_id: ctx.member?.id ?? null, review_comment: comment || null };
  return { request, status, comment, columns, ...OUTCOMES[verb][status] };
}

/** Takes such steps, whose members are locked, and tells the owners. Gives those taken. */
export async function decideRequests(ctx, decisions) {
  const taken = await takeSteps(ctx, decisions);
  await notify(
    ctx,
    taken.map(({ saved, event, comment }) => noticeToOwner(ctx, saved, event, { detail: comment })),
  );
  return taken;
}

const decideById = verb => async (ctx, id, input) => {
  const request = await requestToDecide(ctx, id, input);
  const [{ saved }] = await decideRequests(ctx, [decisionOn(ctx, request, verb, input.comment)]);
  return presentSaved(ctx, saved);
};

/** Each takes (ctx, id, { comment, expectedStatus, expectedVersion }). */
export const approveRequest = decideById('approve');
export const rejectRequest = decideById('reject');
