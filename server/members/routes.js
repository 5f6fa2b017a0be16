import { LIMITS } from '@awaybook/rules/limits';
import { ROLES } from '@awaybook/rules/roles';
import { byId, id, oneOf, text } from '@awaybook/rules/schemas/fields';
import {
  memberChangesSchema,
  memberSchema,
  moveMembersSchema,
} from '@awaybook/rules/schemas/members';
import * as z from 'zod/mini';
import { pageQuery } from '../db/paging.js';
import { route } from '../http/route.js';
import { addMember, changeMember, moveMembers, removeMember } from './actions.js';
import { listMembers, presentMember } from './queries.js';

const listQuery = z.object({
  search: z.optional(text('Type part of a name.', LIMITS.nameLength)),
  teamId: z.optional(id()),
  role: z.optional(oneOf(ROLES)),
  status: z.optional(oneOf(['current', 'left'])),
  scope: z.optional(oneOf(['reviewed'])),
  // In lower case a name can be longer than it was.
  ...pageQuery([text('', 2 * LIMITS.nameLength), id()]),
});

const asAdmin = { caller: 'admin', exclusive: true };

export const routes = [
  route('GET /members', {
    summary: 'The members by name. Colleagues see each other’s name, role and team only',
    query: listQuery,
    handle: (ctx, { query }) => listMembers(ctx, query),
  }),
  route('GET /members/:id', {
    summary: 'One member',
    params: byId,
    handle: (ctx, { params }) => presentMember(ctx, params.id),
  }),
  route('POST /members', {
    ...asAdmin,
    summary: 'Add a member, who needs no login',
    body: memberSchema,
    status: 201,
    handle: (ctx, { body }) => addMember(ctx, body),
  }),
  route('POST /members/move', {
    ...asAdmin,
    summary: 'Move several members to a team or a holiday calendar, and list what is recounted',
    body: moveMembersSchema,
    dryRun: true,
    handle: (ctx, { body }) => moveMembers(ctx, body),
  }),
  route('PATCH /members/:id', {
    ...asAdmin,
    summary: 'Change, deactivate or reactivate a member, and list what is cancelled and recounted',
    params: byId,
    body: memberChangesSchema,
    dryRun: true,
    handle: (ctx, { params, body }) => changeMember(ctx, params.id, body),
  }),
  route('DELETE /members/:id', {
    ...asAdmin,
    summary: 'Remove a member who has never joined and has no records',
    params: byId,
    handle: (ctx, { params }) => removeMember(ctx, params.id),
  }),
];
