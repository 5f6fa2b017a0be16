import { byId, switchInQuery } from '@awaybook/rules/schemas/fields';
import { teamChangesSchema, teamSchema } from '@awaybook/rules/schemas/members';
import * as z from 'zod/mini';
import { wholeList } from '../db/paging.js';
import { route } from '../http/route.js';
import { addTeam, changeTeam, deleteTeam } from './actions.js';
import { listTeams } from './queries.js';

const asAdmin = { caller: 'admin', exclusive: true };

export const routes = [
  route('GET /teams', {
    summary: 'The teams by name',
    query: z.object({ withSizes: z.optional(switchInQuery()) }),
    handle: async (ctx, { query }) => wholeList(await listTeams(ctx, query)),
  }),
  route('POST /teams', {
    ...asAdmin,
    summary: 'Add a team',
    body: teamSchema,
    status: 201,
    handle: (ctx, { body }) => addTeam(ctx, body),
  }),
  route('PATCH /teams/:id', {
    ...asAdmin,
    summary: 'Change a team’s name, lead or fewest-present number',
    params: byId,
    body: teamChangesSchema,
    handle: (ctx, { params, body }) => changeTeam(ctx, params.id, body),
  }),
  route('DELETE /teams/:id', {
    ...asAdmin,
    summary: 'Delete a team, which leaves its members with none',
    params: byId,
    handle: (ctx, { params }) => deleteTeam(ctx, params.id),
  }),
];
