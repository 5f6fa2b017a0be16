import { acceptInviteSchema, inviteSchema } from '@awaybook/rules/schemas/invites';
import { route } from '../http/route.js';
import { acceptInvite, invite } from './actions.js';

export const routes = [
  route('POST /invites', {
    summary: 'Invite someone',
    caller: 'admin',
    body: inviteSchema,
    status: 201,
    handle: (ctx, { body }) => invite(ctx, body),
  }),
  route('POST /invites/accept', {
    summary: 'Join an organization',
    caller: 'user',
    body: acceptInviteSchema,
    handle: (ctx, { body }) => acceptInvite(ctx, body),
  }),
];
