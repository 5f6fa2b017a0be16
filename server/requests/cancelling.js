import { notDeletable } from '@awaybook/rules/errors/requests';
import { statusAfter } from '@awaybook/rules/requests/states';
import { needsReviewer } from '../access/routing.js';
import { forgetHistory } from '../history/history.js';
import { followUp } from './followUp.js';
import { tellManagers, tellOwner, tellReviewers } from './notices.js';
import { presentRequest, presentSaved } from './present.js';
import { removeRequest } from './queries.js';
import { requestToActOn, takeStep } from './steps.js';

async function askToCancel(ctx, request, comment) {
  const saved = await takeStep(ctx, request, {
    status: 'cancel_requested',
    action: 'cancellationRequested',
    comment,
    columns: { cancel_reason: comment || null },
  });
  await tellReviewers(ctx, saved, 'cancellation');
  return saved;
}

async function cancelNow(ctx, request, comment) {
  const saved = await takeStep(ctx, request, { status: 'cancelled', action: 'cancelled', comment });
  await tellOwner(ctx, saved, 'cancelled', { detail: comment });
  await (request.status === 'pending'
    ? tellReviewers(ctx, saved, 'withdrawn')
    : tellManagers(ctx, saved, 'cancelled'));
  return saved;
}

/** Whoever cancels on the owner's behalf is their reviewer, so there is nobody left to ask. */
export async function cancelRequest(ctx, id, input) {
  const request = await requestToActOn(ctx, id, input);
  const mustAsk =
    statusAfter('cancel', request.status) === 'cancel_requested' &&
    request.memberId === ctx.member.id &&
    (await needsReviewer(ctx, request.memberId));
  return presentSaved(ctx, await (mustAsk ? askToCancel : cancelNow)(ctx, request, input.comment));
}

export async function withdrawCancellation(ctx, id, input) {
  const request = await requestToActOn(ctx, id, input);
  const saved = await takeStep(ctx, request, {
    status: statusAfter('withdraw', request.status),
    action: 'cancellationWithdrawn',
    comment: input.comment,
    columns: { cancel_reason: null },
  });
  await tellOwner(ctx, saved, 'withdrawn');
  await tellReviewers(ctx, saved, 'withdrawn');
  return presentSaved(ctx, saved);
}

export async function deleteRequest(ctx, id) {
  const request = await requestToActOn(ctx, id);
  if (request.status !== 'pending') throw notDeletable();
  await removeRequest(ctx, id);
  await forgetHistory(ctx, id);
  await tellOwner(ctx, request, 'cancelled', { path: '/requests' });
  await tellReviewers(ctx, request, 'withdrawn');
  await followUp(ctx, [request]);
  return presentRequest(ctx, request);
}
