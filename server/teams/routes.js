import { byId, sizesQuery } from '@awaybook/rules/schemas/fields';
import { teamChangesSchema, teamSchema } from '@awaybook/rules/schemas/members';
import { wholeList } from '../db/paging.js';
import { ADMIN_CHANGE, route } from '../http/route.js';
import { addTeam, changeTeam, deleteTeam } from './actions.js';
import { listTeams } from './queries.js';

export const routes = [
  route('GET /teams', {
    summary: 'The teams by name',
    query: sizesQuery,
    handle: async (ctx, { query }) => wholeList(await listTeams(ctx, query)),
  }),
  route('POST /teams', {
    ...ADMIN_CHANGE,
    summary: 'Add a team',
    body: teamSchema,
    status: 201,
    handle: (ctx, { body }) => addTeam(ctx, body),
  }),
  route('PATCH /teams/:id', {
    ...ADMIN_CHANGE,
    summary: 'Change a team’s name, lead or fewest-present number',
    params: byId,
    body: teamChangesSchema,
    handle: (ctx, { params, body }) => changeTeam(ctx, params.id, body),
  }),
  route('DELETE /teams/:id', {
    ...ADMIN_CHANGE,
    summary: 'Delete a team, which leaves its members with none',
    params: byId,
    handle: (ctx, { params }) => deleteTeam(ctx, params.id),
  }),
];
