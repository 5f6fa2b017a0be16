import { statusAfter } from '@awaybook/rules/requests/states';
import { tellOwner } from './notices.js';
import { presentSaved } from './present.js';
import { requestToDecide, takeStep } from './steps.js';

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

/** Decides a waiting request or cancellation whose member is locked. */
export async function decide(ctx, request, step, comment) {
  const status = statusAfter(step, request.status);
  const { action, event } = OUTCOMES[step][status];
  const columns = { reviewer_id: ctx.member?.id ?? null, review_comment: comment || null };
  const saved = await takeStep(ctx, request, { status, action, comment, columns });
  await tellOwner(ctx, saved, event, { detail: comment });
  return saved;
}

const decideById =
  step =>
  async (ctx, id, input = {}) =>
    presentSaved(
      ctx,
      await decide(ctx, await requestToDecide(ctx, id, input), step, input.comment),
    );

/** Each takes (ctx, id, { comment, expectedStatus, expectedVersion }). */
export const approveRequest = decideById('approve');
export const rejectRequest = decideById('reject');
