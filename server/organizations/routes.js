import { organizationSchema } from '@awaybook/rules/schemas/organization';
import { route } from '../http/route.js';
import { createOrganization } from './actions.js';

export const routes = [
  route('POST /organizations', {
    summary: 'Create an organization and become its admin',
    caller: 'user',
    body: organizationSchema,
    status: 201,
    handle: (ctx, { body }) => createOrganization(ctx, body),
  }),
];
