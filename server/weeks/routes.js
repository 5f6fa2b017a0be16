import { date } from '@awaybook/rules/schemas/fields';
import {
  byIsoWeek,
  ofMemberSchema,
  rejectWeekSchema,
  reopenWeekSchema,
  weekStepSchema,
} from '@awaybook/rules/schemas/hours';
import * as z from 'zod/mini';
import { pageQuery } from '../db/paging.js';
import { route } from '../http/route.js';
import { approveWeek, rejectWeek, reopenWeek, submitWeek, withdrawWeek } from './actions.js';
import { listWeeks, readWeek } from './reading.js';

const step = (name, summary, schema, act) =>
  route(`POST /weeks/:isoWeek/${name}`, {
    summary,
    params: byIsoWeek,
    body: schema,
    handle: (ctx, { params, body }) => act(ctx, params.isoWeek, body),
  });

export const routes = [
  route('GET /weeks', {
    summary: 'List a member’s weeks with their totals, newest first',
    query: z.extend(ofMemberSchema, pageQuery([date()], 8)),
    handle: (ctx, { query }) => listWeeks(ctx, query),
  }),
  route('GET /weeks/:isoWeek', {
    summary: 'Read a week with its days, entries, totals and history',
    params: byIsoWeek,
    query: ofMemberSchema,
    handle: (ctx, { params, query }) => readWeek(ctx, params.isoWeek, query.memberId),
  }),
  step('submit', 'Submit a week, which locks it', weekStepSchema, submitWeek),
  step('withdraw', 'Take back a submitted week that is undecided', weekStepSchema, withdrawWeek),
  step('approve', 'Approve a submitted week', weekStepSchema, approveWeek),
  step('reject', 'Reject a submitted week, with a comment', rejectWeekSchema, rejectWeek),
  step('reopen', 'Make an approved week a draft, with a comment', reopenWeekSchema, reopenWeek),
];
