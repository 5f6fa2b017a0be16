import { byId, date, id } from '@awaybook/rules/schemas/fields';
import {
  extensionSchema,
  giveBackSchema,
  recoverySchema,
  rejectionSchema,
  requestFilters,
  requestSchema,
  stepSchema,
} from '@awaybook/rules/schemas/requests';
import * as z from 'zod/mini';
import { pageQuery } from '../db/paging.js';
import { route } from '../http/route.js';
import { createRequest, previewRequest } from './booking.js';
import { cancelRequest, deleteRequest, withdrawCancellation } from './cancelling.js';
import { approveRequest, rejectRequest } from './decisions.js';
import { decideGiveBack } from './giveBacks.js';
import { describeRequest, listRequests, listUnattendedSickness } from './reading.js';
import { markRecovered, moveExpectedEnd } from './sickness.js';

const step = (name, { summary, body, action }) =>
  route(`POST /requests/:id/${name}`, {
    summary,
    params: byId,
    body,
    handle: (ctx, input) => action(ctx, input.params.id, input.body),
  });

export const routes = [
  route('POST /requests/preview', {
    summary: 'Show what a request would cost, what would block it and who would review it',
    body: requestSchema,
    transaction: false,
    handle: (ctx, { body }) => previewRequest(ctx, body),
  }),
  route('GET /requests', {
    summary: 'List a person’s requests and sick records',
    query: z.object({ ...requestFilters, ...pageQuery([date(), id()]) }),
    handle: (ctx, { query }) => listRequests(ctx, query),
  }),
  route('GET /requests/unattended-sickness', {
    summary: 'List the open sickness of the caller’s people who have no login',
    caller: 'approver',
    handle: listUnattendedSickness,
  }),
  route('POST /requests', {
    summary: 'Request leave or home days, or report sick',
    body: requestSchema,
    status: 201,
    handle: (ctx, { body }) => createRequest(ctx, body),
  }),
  route('GET /requests/:id', {
    summary: 'Read a request, with its history and the actions open to the caller',
    params: byId,
    handle: (ctx, { params }) => describeRequest(ctx, params.id),
  }),
  route('DELETE /requests/:id', {
    summary: 'Delete a waiting request',
    params: byId,
    handle: (ctx, { params }) => deleteRequest(ctx, params.id),
  }),
  step('approve', {
    summary: 'Approve a request or its cancellation',
    body: stepSchema,
    action: approveRequest,
  }),
  step('reject', {
    summary: 'Reject a request or its cancellation',
    body: rejectionSchema,
    action: rejectRequest,
  }),
  step('cancel', {
    summary: 'Cancel a waiting request, or ask to cancel an approved one',
    body: stepSchema,
    action: cancelRequest,
  }),
  step('withdraw', {
    summary: 'Withdraw a cancellation that is still undecided',
    body: stepSchema,
    action: withdrawCancellation,
  }),
  step('recover', {
    summary: 'Set or correct the last day of a sick record',
    body: recoverySchema,
    action: markRecovered,
  }),
  step('extend', {
    summary: 'Move the expected end of open sickness',
    body: extensionSchema,
    action: moveExpectedEnd,
  }),
  step('give-back', {
    summary: 'Give back, or keep as leave, the days on which sickness fell on leave',
    body: giveBackSchema,
    action: decideGiveBack,
  }),
];
