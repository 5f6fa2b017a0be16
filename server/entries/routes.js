import { byId } from '@awaybook/rules/schemas/fields';
import { entrySchema, entryVersionSchema, ofMemberSchema } from '@awaybook/rules/schemas/hours';
import { memberToSee } from '../access/standing.js';
import { route } from '../http/route.js';
import { deleteEntry, saveEntry } from './actions.js';
import { recentEntries } from './queries.js';

export const routes = [
  route('GET /entries/recent', {
    summary: 'Read a member’s latest entries, which show their usual day, and any running clock',
    query: ofMemberSchema,
    handle: async (ctx, { query }) => {
      const member = await memberToSee(ctx, query.memberId);
      return { entries: await recentEntries(ctx, member.id) };
    },
  }),
  route('PUT /entries/:id', {
    summary: 'Create or change an entry; the same write may be repeated',
    params: byId,
    body: entrySchema,
    handle: (ctx, { params, body }) => saveEntry(ctx, params.id, body),
  }),
  route('DELETE /entries/:id', {
    summary: 'Delete an entry for good',
    params: byId,
    query: entryVersionSchema,
    handle: (ctx, { params, query }) => deleteEntry(ctx, params.id, query),
  }),
];
