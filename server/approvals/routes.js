import {
  approvalsQuery,
  approveSeveralSchema,
  ITEM_KINDS,
} from '@awaybook/rules/schemas/approvals';
import { id, oneOf } from '@awaybook/rules/schemas/fields';
import * as z from 'zod/mini';
import { withKnownFilters } from '../access/knownFilters.js';
import { pageQuery } from '../db/paging.js';
import { route } from '../http/route.js';
import { approveSeveral } from './approveSeveral.js';
import { listDecided } from './decided.js';
import { countWaiting, listWaiting } from './queue.js';

// PostgreSQL has no year 0.
const instant = z.iso.datetime().check(z.regex(/^[1-9]/), z.maxLength(24));

export const routes = [
  route('GET /approvals', {
    summary: 'List what waits for your decision, the longest first',
    caller: 'approver',
    query: z.extend(approvalsQuery, pageQuery([instant, id(), oneOf(ITEM_KINDS)], 30)),
    handle: withKnownFilters(listWaiting),
  }),
  route('GET /approvals/count', {
    summary: 'Count what waits for your decision',
    caller: 'approver',
    query: approvalsQuery,
    handle: withKnownFilters(countWaiting),
  }),
  route('GET /approvals/decided', {
    summary: 'List past decisions, the latest first',
    caller: 'approver',
    query: z.extend(approvalsQuery, pageQuery([z.int()], 30)),
    handle: withKnownFilters(listDecided),
  }),
  route('POST /approvals/approve', {
    summary: 'Approve several items, with a result for each',
    caller: 'approver',
    body: approveSeveralSchema,
    handle: (ctx, { body }) => approveSeveral(ctx, body.items),
  }),
];
