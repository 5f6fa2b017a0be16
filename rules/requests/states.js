// The steps that a request can take, and who is offered which.
import { APPROVED_STATUSES, isApproved } from '../coverage.js';
import { alreadyChanged } from '../errors/general.js';

export const STATUSES = ['pending', 'approved', 'rejected', 'cancelled', 'cancel_requested'];
export const WAITING_STATUSES = ['pending', 'cancel_requested'];
export const LIVE_STATUSES = ['pending', ...APPROVED_STATUSES];

export const isWaiting = request => WAITING_STATUSES.includes(request.status);

/** Sickness is open until its last day is known. An expected end does not close it. */
export const isOpenSickness = request => isApproved(request) && !request.endDate;

/** With no end of any kind it covers one more date each day. */
export const isGrowing = request => isOpenSickness(request) && !request.expectedEndDate;

const STEPS = {
  approve: { pending: 'approved', cancel_requested: 'cancelled' },
  reject: { pending: 'rejected', cancel_requested: 'approved' },
  cancel: { pending: 'cancelled', approved: 'cancel_requested' },
  withdraw: { cancel_requested: 'approved' },
};

/** Refuses, as stale, a step that the status does not allow. */
export function statusAfter(step, status) {
  if (!STEPS[step][status]) throw alreadyChanged();
  return STEPS[step][status];
}

/** A step counts only on what its taker saw, as far as they say what that was. */
export function assertUnchanged(request, { expectedStatus, expectedVersion }) {
  if (expectedStatus && expectedStatus !== request.status) throw alreadyChanged();
  if (expectedVersion && expectedVersion !== request.version) throw alreadyChanged();
}

/** Why a new record needs no review (noApproval, onBehalf or noReviewer), or null when it does. */
export function reasonToSkipReview({ type, onBehalf, hasReviewer }) {
  if (onBehalf) return 'onBehalf';
  if (type.kind === 'sick' || !type.requiresApproval) return 'noApproval';
  return hasReviewer ? null : 'noReviewer';
}

/** What a viewer can do next. `mayAct` is for the owner and those who may act on their behalf. */
export function actionsOn(request, { mayAct, mayDecide }) {
  const { status, kind } = request;
  const isSick = kind === 'sick';
  const offered = {
    review: mayDecide && (isWaiting(request) || request.giveBack),
    recover: mayAct && isSick && isApproved(request),
    extend: mayAct && isOpenSickness(request),
    changeDates: mayAct && !isSick && status === 'approved' && !request.replacedBy,
    askAgain:
      mayAct && !isSick && ['rejected', 'cancelled'].includes(status) && !request.replacedBy,
    cancel: mayAct && status in STEPS.cancel,
    withdraw: mayAct && !mayDecide && status in STEPS.withdraw,
    delete: mayAct && status === 'pending',
  };
  return Object.keys(offered).filter(action => offered[action]);
}
