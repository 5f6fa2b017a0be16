import { effectOf } from '@awaybook/rules/balances/effect';
import { balancesOf } from '@awaybook/rules/balances/overview';
import { yearOf } from '@awaybook/rules/dates';
import { notFound } from '@awaybook/rules/errors/general';
import { planDays } from '@awaybook/rules/hours/targets';
import { checkRequest } from '@awaybook/rules/requests/check';
import {
  actionsOn,
  assertUnchanged,
  reasonToSkipReview,
  statusAfter,
} from '@awaybook/rules/requests/states';
import { parseOrRefuse } from '@awaybook/rules/schemas/parse';
import { rejectionSchema, requestSchema, stepSchema } from '@awaybook/rules/schemas/requests';
import { randomUUID } from 'node:crypto';
import {
  hasReviewer,
  ledgerOf,
  memberToActFor,
  memberToDecideFor,
  ownedBy,
  reviewersIn,
  SCHEDULE,
  TODAY,
} from './bakery';

const ALL_CLEAR = { team: null, minPresent: null, overlaps: [], shortDates: [], tightDates: [] };

const listOf = items => ({ items, nextCursor: null });

const reviewersOf = (ctx, request) => (request.status === 'pending' ? reviewersIn(ctx) : []);

function assess(ctx, body) {
  const input = parseOrRefuse(requestSchema, body);
  const member = memberToActFor(ctx, input.memberId);
  const ledger = ledgerOf(ctx, member);
  const { request: asked, type, days, overlap } = checkRequest(ledger, input, TODAY);
  const onBehalf = member !== ctx.caller;
  const skipsReview = reasonToSkipReview({ type, onBehalf, hasReviewer: hasReviewer(member) });
  const request = {
    ...asked,
    id: input.id ?? randomUUID(),
    memberId: member.id,
    memberName: member.name,
    leaveTypeName: type.name,
    color: type.color,
    days,
    reason: input.reason ?? '',
    status: skipsReview ? 'approved' : 'pending',
    reviewerId: null,
    reviewComment: null,
    version: 1,
  };
  const { refusal, ...effect } = effectOf(ledger, request);
  return { request, effect, skipsReview, problem: overlap ?? refusal };
}

function findRequest({ requests }, id) {
  if (!requests.has(id)) throw notFound('request');
  return requests.get(id);
}

const step =
  (name, schema) =>
  (ctx, { id, body }) => {
    const { comment = null, ...seen } = parseOrRefuse(schema, body);
    const request = findRequest(ctx, id);
    const decides = name !== 'cancel';
    (decides ? memberToDecideFor : memberToActFor)(ctx, request.memberId);
    assertUnchanged(request, seen);
    return Object.assign(request, {
      status: statusAfter(name, request.status),
      version: request.version + 1,
      ...(decides && { reviewerId: ctx.caller.id, reviewComment: comment }),
    });
  };

export const requestRoutes = {
  // What the request form reads.
  'GET /leave-types': ({ types }) => listOf(types),
  'GET /balances': ctx => ({
    memberId: ctx.caller.id,
    year: yearOf(TODAY),
    ...listOf(balancesOf(ledgerOf(ctx, ctx.caller), yearOf(TODAY))),
  }),
  'GET /schedule'(_ctx, { query }) {
    const days = planDays({ schedule: SCHEDULE, records: [] }, query);
    return listOf(days.map(({ date, duePart, holiday }) => ({ date, part: duePart, holiday })));
  },

  'POST /requests/preview'(ctx, { body }) {
    const { request, effect, skipsReview, problem } = assess(ctx, body);
    return {
      ...effect,
      skipsReview,
      outlook: ALL_CLEAR,
      reviewers: reviewersOf(ctx, request),
      problem: problem && { code: problem.code, message: problem.message },
    };
  },

  'POST /requests'(ctx, { body }) {
    if (ctx.requests.has(body.id)) return ctx.requests.get(body.id);
    const { request, problem } = assess(ctx, body);
    if (problem) throw problem;
    ctx.requests.set(request.id, request);
    return request;
  },

  'GET /requests': (ctx, { query }) =>
    listOf(ownedBy(memberToActFor(ctx, query.memberId), ctx.requests)),

  'GET /requests/:id'(ctx, { id }) {
    const request = findRequest(ctx, id);
    const mayDecide = memberToActFor(ctx, request.memberId) !== ctx.caller;
    const actions = actionsOn(request, { mayAct: true, mayDecide });
    return { ...request, actions, reviewers: reviewersOf(ctx, request), history: [], countsAs: {} };
  },

  'POST /requests/:id/approve': step('approve', stepSchema),
  'POST /requests/:id/reject': step('reject', rejectionSchema),
  'POST /requests/:id/cancel': step('cancel', stepSchema),
};
