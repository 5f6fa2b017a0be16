import { byId } from '@awaybook/rules/schemas/fields';
import {
  memberChangesSchema,
  memberSchema,
  membersQuery,
  moveMembersSchema,
} from '@awaybook/rules/schemas/members';
import * as z from 'zod/mini';
import { pageQuery } from '../db/paging.js';
import { ADMIN_CHANGE, route } from '../http/route.js';
import { addMember, changeMember, moveMembers, removeMember } from './actions.js';
import { NAME_CURSOR } from './byName.js';
import { listMembers, presentMember } from './queries.js';

export const routes = [
  route('GET /members', {
    summary: 'The members by name. Colleagues see each other’s name, role and team only',
    query: z.extend(membersQuery, pageQuery(NAME_CURSOR)),
    handle: (ctx, { query }) => listMembers(ctx, query),
  }),
  route('GET /members/:id', {
    summary: 'One member',
    params: byId,
    handle: (ctx, { params }) => presentMember(ctx, params.id),
  }),
  route('POST /members', {
    ...ADMIN_CHANGE,
    summary: 'Add a member, who needs no login',
    body: memberSchema,
    status: 201,
    handle: (ctx, { body }) => addMember(ctx, body),
  }),
  route('POST /members/move', {
    ...ADMIN_CHANGE,
    summary: 'Move several members to a team or a holiday calendar, and list what is recounted',
    body: moveMembersSchema,
    dryRun: true,
    handle: (ctx, { body }) => moveMembers(ctx, body),
  }),
  route('PATCH /members/:id', {
    ...ADMIN_CHANGE,
    summary: 'Change, deactivate or reactivate a member, and list what is cancelled and recounted',
    params: byId,
    body: memberChangesSchema,
    dryRun: true,
    handle: (ctx, { params, body }) => changeMember(ctx, params.id, body),
  }),
  route('DELETE /members/:id', {
    ...ADMIN_CHANGE,
    summary: 'Remove a member who has never joined and has no records',
    params: byId,
    handle: (ctx, { params }) => removeMember(ctx, params.id),
  }),
];
