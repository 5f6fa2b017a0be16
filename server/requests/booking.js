// New requests and sick reports: what one would do, and making it.
import { randomUUID } from 'node:crypto';
import { effectOf } from '@awaybook/rules/balances/effect';
import { usesTimeBank } from '@awaybook/rules/balances/leaveTypes';
import { notFound } from '@awaybook/rules/errors/general';
import { idInUse } from '@awaybook/rules/errors/requests';
import { checkRequest, isRepeatOf } from '@awaybook/rules/requests/check';
import { halvesOnLeave } from '@awaybook/rules/requests/giveBack';
import { reasonToSkipReview } from '@awaybook/rules/requests/states';
import { needsReviewer, reviewersOf } from '../access/routing.js';
import { memberToActFor, memberToSee } from '../access/standing.js';
import { loadLedger } from '../balances/ledgers.js';
import { recordHistory } from '../history/history.js';
import { teamOutlook } from '../staffing/outlook.js';
import { bankedWeeksUnder } from '../weeks/queries.js';
import { followUp } from './followUp.js';
import { tellManagers, tellOwner, tellReviewers } from './notices.js';
import { presentRequest, presentSaved } from './present.js';
import { findRequest, insertRequest, lookUpRequest } from './queries.js';
import { cancelSubjects, endedAlongWith } from './steps.js';

async function assess(ctx, member, input) {
  // The record that new dates replace may lie anywhere, so then the ledger is read whole.
  const around = input.replacesId
    ? undefined
    : { from: input.startDate, to: input.endDate ?? 'infinity' };
  const [ledger, hasReviewer, replaced] = await Promise.all([
    loadLedger(ctx, member.id, { around }),
    member.role !== 'admin' || needsReviewer(ctx, member.id),
    input.replacesId && findRequest(ctx, input.replacesId),
  ]);
  if (replaced && replaced.memberId !== member.id) throw notFound('request');

  const { request: asked, type, days, overlap } = checkRequest(ledger, input, ctx.today);
  const onBehalf = member.id !== ctx.member.id;
  const skipsReview = reasonToSkipReview({ type, hasReviewer, onBehalf });
  const request = {
    ...asked,
    memberId: member.id,
    days,
    status: skipsReview ? 'approved' : 'pending',
  };
  const lieu = usesTimeBank(type) ? [{ ...request, replaces: replaced }] : [];
  ledger.weeksAtStake = (await bankedWeeksUnder(ctx, lieu)).get(member.id);
  const { refusal, ...effect } = effectOf(ledger, request);
  return { ledger, type, request, effect, skipsReview, problem: overlap ?? refusal };
}

/** Waiting new dates are held along with the old ones, so the balance ends up elsewhere. */
function effectOnceApproved(ledger, request) {
  if (!request.replacesId || request.status !== 'pending') return null;
  const { remaining, years } = effectOf(ledger, { ...request, status: 'approved' });
  return { remaining, years };
}

export async function previewRequest(ctx, input) {
  const member = await memberToSee(ctx, input.memberId);
  const { ledger, request, type, effect, problem, skipsReview } = await assess(ctx, member, input);
  const isSick = type.kind === 'sick';
  const [[outlook], reviewers] = await Promise.all([
    isSick ? [null] : teamOutlook(ctx, [request]),
    skipsReview ? [] : reviewersOf(ctx, member.id, { confidential: type.private }),
  ]);
  const onLeave = isSick ? halvesOnLeave(ledger.schedule, request, ledger.records, ctx.today) : [];
  return {
    ...effect,
    onceApproved: effectOnceApproved(ledger, request),
    daysOnLeave: onLeave.length / 2,
    problem: problem && { code: problem.code, message: problem.message },
    ...problem?.beside,
    outlook,
    skipsReview,
    reviewers,
  };
}

function firstAction({ kind, status, reviewerId }) {
  if (reviewerId) return 'recorded';
  if (kind === 'sick') return 'reported';
  return status === 'pending' ? 'requested' : 'booked';
}

async function tellOfNew(ctx, request) {
  const { status, replacesId } = request;
  if (status === 'pending')
    return tellReviewers(ctx, request, replacesId ? 'newDates' : 'requested');
  await tellOwner(ctx, request, 'recorded');
  return tellManagers(ctx, request, replacesId ? 'changed' : 'absent');
}

export async function createRequest(ctx, input) {
  const member = await memberToActFor(ctx, input.memberId);
  const earlierTry = input.id && (await lookUpRequest(ctx, input.id));
  if (earlierTry) {
    if (earlierTry.memberId !== member.id || !isRepeatOf(earlierTry, input)) throw idInUse();
    return presentRequest(ctx, earlierTry);
  }

  const { request, problem, skipsReview } = await assess(ctx, member, input);
  if (problem) throw problem;
  const saved = await insertRequest(ctx, {
    ...request,
    id: input.id ?? randomUUID(),
    reason: input.reason ?? '',
    reviewerId: skipsReview === 'onBehalf' ? ctx.member.id : null,
    waitingSince: skipsReview ? null : ctx.now,
  });
  if (!saved) throw notFound('request');

  await recordHistory(ctx, [{ subjectId: saved.id, action: firstAction(saved) }]);
  await cancelSubjects(ctx, endedAlongWith(saved, saved.status));
  await tellOfNew(ctx, saved);
  await followUp(ctx, [saved]);
  return presentSaved(ctx, saved);
}
