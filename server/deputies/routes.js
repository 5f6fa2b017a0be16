import { deputyCandidatesQuery, deputySchema } from '@awaybook/rules/schemas/deputies';
import { byId } from '@awaybook/rules/schemas/fields';
import { wholeList } from '../db/paging.js';
import { route } from '../http/route.js';
import { nameDeputy, removeDeputy } from './actions.js';
import { listCandidates, listDeputies } from './queries.js';

export const routes = [
  route('GET /deputies', {
    summary: 'List present and coming deputies',
    caller: 'approver',
    handle: async ctx => wholeList(await listDeputies(ctx)),
  }),
  route('GET /deputies/candidates', {
    summary: 'List who can be a deputy, and whether they are away on the dates',
    caller: 'approver',
    query: deputyCandidatesQuery,
    handle: async (ctx, { query }) => wholeList(await listCandidates(ctx, query)),
  }),
  route('POST /deputies', {
    summary: 'Name a deputy for a range of dates',
    caller: 'approver',
    body: deputySchema,
    exclusive: true,
    status: 201,
    handle: (ctx, { body }) => nameDeputy(ctx, body),
  }),
  route('DELETE /deputies/:id', {
    summary: 'Remove a deputy',
    caller: 'approver',
    params: byId,
    exclusive: true,
    handle: (ctx, { params }) => removeDeputy(ctx, params.id),
  }),
];
