// Who hears what about a request. A notice's text is mailed, so only its detail names the type.
import { formatDays } from '@awaybook/rules/format';
import { describeDates } from '@awaybook/rules/requests/wording';
import { approvalPath } from '../notices/paths.js';
import { actorName, notify, notifyReviewers } from '../notices/send.js';

const summaryOf = ({ leaveTypeName, kind, days }) =>
  kind === 'sick' ? leaveTypeName : `${leaveTypeName}, ${formatDays(days)}`;

const wordsFor = (ctx, request) => ({
  actor: actorName(ctx),
  owner: request.memberName,
  dates: describeDates(request, ctx.today).replace('From', 'from'),
  away: request.kind === 'wfh' && !request.private ? 'working at home' : 'absent',
});

const TO_REVIEWERS = {
  requested: ['waiting', ({ owner, away, dates }) => `${owner} asks to be ${away} ${dates}`],
  newDates: ['waiting', ({ owner, dates }) => `${owner} asks to change dates to ${dates}`],
  cancellation: [
    'waiting',
    ({ owner, away, dates }) => `${owner} asks to cancel being ${away} ${dates}`,
  ],
  giveBack: ['waiting', ({ owner, dates }) => `${owner}’s absence ${dates} needs a decision`],
  withdrawn: [
    'cancelled',
    ({ owner, dates }) => `${owner}’s request (${dates}) no longer needs a decision`,
  ],
};

const TO_MANAGERS = {
  absent: ['absence', ({ owner, away, dates }) => `${owner} is ${away} ${dates}`],
  changed: ['absence', ({ owner, away, dates }) => `${owner} is now ${away} ${dates}`],
  cancelled: ['cancelled', ({ owner, away, dates }) => `${owner} is no longer ${away} ${dates}`],
};

const TO_OWNER = {
  approved: ['approved', ({ actor, dates }) => `${actor} approved your request for ${dates}`],
  rejected: ['rejected', ({ actor, dates }) => `${actor} rejected your request for ${dates}`],
  cancelled: ['cancelled', ({ actor, dates }) => `${actor} cancelled your request (${dates})`],
  cancellationApproved: [
    'approved',
    ({ actor, dates }) => `${actor} approved your cancellation (${dates})`,
  ],
  cancellationRejected: [
    'rejected',
    ({ actor, dates }) => `${actor} rejected your cancellation (${dates})`,
  ],
  withdrawn: ['onBehalf', ({ actor, dates }) => `${actor} withdrew your cancellation (${dates})`],
  recorded: ['onBehalf', ({ actor, away, dates }) => `${actor} recorded you as ${away} ${dates}`],
  gaveBack: ['approved', ({ actor, dates }) => `${actor} decided on your absence ${dates}`],
  keptAsLeave: ['rejected', ({ actor, dates }) => `${actor} decided on your absence ${dates}`],
  recounted: ['recounted', ({ dates }) => `Your request (${dates}) was recounted`],
};

function noticeOf(ctx, request, [kind, write], extra = {}) {
  const text = write(wordsFor(ctx, request));
  return {
    memberId: request.memberId,
    kind,
    text,
    path: `/requests/${request.id}`,
    ...extra,
    detail: extra.detail || summaryOf(request),
  };
}

/** `extra` may give a `detail`, such as a comment, and another `path`. */
export const noticeToOwner = (ctx, request, event, extra) =>
  noticeOf(ctx, request, TO_OWNER[event], extra);

export const tellOwner = (ctx, ...about) => notify(ctx, [noticeToOwner(ctx, ...about)]);

export function noticeToReviewers(ctx, request, event, extra) {
  const path = event === 'withdrawn' ? '/approvals' : approvalPath(request.id);
  return noticeOf(ctx, request, TO_REVIEWERS[event], { path, ...extra });
}

export const tellReviewers = (ctx, request, event) =>
  notifyReviewers(ctx, [noticeToReviewers(ctx, request, event)], { confidential: request.private });

/** For what takes effect with no decision, which is no business of a deputy's. */
export function tellManagers(ctx, request, event, extra) {
  const notice = noticeOf(ctx, request, TO_MANAGERS[event], extra);
  return notifyReviewers(ctx, [notice], { confidential: true });
}
