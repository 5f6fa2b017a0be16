import { byId, date, optionalMemberId } from '@awaybook/rules/schemas/fields';
import { workPatternSchema } from '@awaybook/rules/schemas/workPatterns';
import * as z from 'zod/mini';
import { wholeList } from '../db/paging.js';
import { RECOUNTING_CHANGE, route } from '../http/route.js';
import { deletePattern, setPattern } from './actions.js';
import { listPatterns, listScheduleDays } from './queries.js';

export const routes = [
  route('GET /schedule', {
    summary: 'A member’s working halves and holidays, date by date',
    query: z.object({ from: date(), to: date(), memberId: optionalMemberId() }),
    handle: async (ctx, { query }) => wholeList(await listScheduleDays(ctx, query)),
  }),
  route('GET /members/:id/work-patterns', {
    summary: 'A member’s work patterns, oldest first',
    params: byId,
    handle: async (ctx, { params }) => wholeList(await listPatterns(ctx, params.id)),
  }),
  route('POST /members/:id/work-patterns', {
    ...RECOUNTING_CHANGE,
    summary: 'Set a member’s work pattern from a date on, and list what is recounted',
    params: byId,
    body: workPatternSchema,
    status: 201,
    handle: (ctx, { params, body }) => setPattern(ctx, params.id, body),
  }),
  route('DELETE /members/:id/work-patterns/:from', {
    ...RECOUNTING_CHANGE,
    summary: 'Take back the work pattern that starts on a date, and list what is recounted',
    params: z.extend(byId, { from: date() }),
    handle: (ctx, { params }) => deletePattern(ctx, params.id, params.from),
  }),
];
