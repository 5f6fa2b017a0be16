import * as z from 'zod/mini';
import { ROLES } from '../roles.js';
import { code, email, oneOf } from './fields.js';

export const inviteSchema = z.object({
  email: email(),
  role: z._default(oneOf(ROLES), 'employee'),
});

export const acceptInviteSchema = z.object({ code: code('Enter the code from your invitation.') });
