import { byId, email } from '@awaybook/rules/schemas/fields';
import {
  acceptInviteSchema,
  inviteCodeSchema,
  inviteSchema,
} from '@awaybook/rules/schemas/invites';
import * as z from 'zod/mini';
import { pageQuery } from '../db/paging.js';
import { ADMIN_CHANGE, route } from '../http/route.js';
import { invite, inviteEveryone, resendInvite, revokeInvite } from './actions.js';
import { acceptInvite, previewInvite } from './joining.js';
import { listInvites } from './queries.js';

const hourly = (name, points, by) => ({ name, points, minutes: 60, by });

// An invitation is mail that an admin can aim at any address.
const BY_ORGANIZATION = hourly('invites', 1000, ctx => ctx.org.id);
const BY_ADDRESS = hourly('invites-to', 10, (ctx, { body }) => `${ctx.org.id} ${body.email}`);
const BY_INVITE = hourly('invites-again', 10, (ctx, { params }) => `${ctx.org.id} ${params.id}`);
const ALL_AT_ONCE = hourly('invites-everyone', 5, ctx => ctx.org.id);
const CODES_BY_USER = hourly('invite-codes', 20, ctx => ctx.user.id);
// A whole office may open its invitations from behind one address.
const CODES_BY_IP = hourly('invite-codes-ip', 3000, ctx => ctx.ip);

export const routes = [
  route('GET /invites', {
    summary: 'The invitations not yet accepted, and how many members have none',
    caller: 'admin',
    query: z.object({ email: z.optional(email()), ...pageQuery([email()]) }),
    handle: (ctx, { query }) => listInvites(ctx, query),
  }),
  route('POST /invites', {
    ...ADMIN_CHANGE,
    summary: 'Invite an address. With a name, the member is added at once',
    body: inviteSchema,
    limits: [BY_ORGANIZATION, BY_ADDRESS],
    status: 201,
    handle: (ctx, { body }) => invite(ctx, body),
  }),
  route('POST /invites/everyone', {
    ...ADMIN_CHANGE,
    summary: 'Invite each member who has an address, but no login and no open invitation',
    limits: [ALL_AT_ONCE],
    handle: inviteEveryone,
  }),
  route('POST /invites/:id/resend', {
    ...ADMIN_CHANGE,
    summary: 'Send an invitation again, with a new code',
    params: byId,
    limits: [BY_ORGANIZATION, BY_INVITE],
    handle: (ctx, { params }) => resendInvite(ctx, params.id),
  }),
  route('DELETE /invites/:id', {
    ...ADMIN_CHANGE,
    summary: 'Revoke an invitation',
    params: byId,
    handle: (ctx, { params }) => revokeInvite(ctx, params.id),
  }),
  route('POST /invites/preview', {
    summary: 'Which organization a code leads to',
    caller: 'anyone',
    body: inviteCodeSchema,
    limits: [CODES_BY_IP],
    transaction: false,
    handle: (ctx, { body }) => previewInvite(ctx, body),
  }),
  route('POST /invites/accept', {
    summary: 'Join an organization',
    caller: 'user',
    body: acceptInviteSchema,
    limits: [CODES_BY_IP, CODES_BY_USER],
    // It opens its own, since it locks an organization that the caller is not yet in.
    transaction: false,
    handle: (ctx, { body }) => acceptInvite(ctx, body),
  }),
];
