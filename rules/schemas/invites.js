import * as z from 'zod/mini';
import { code, email, yesOrNo } from './fields.js';
import { memberSchema } from './members.js';

/** An invitation that also adds the member, so that they can be set up before they join. */
export const namedInviteSchema = z.extend(z.omit(memberSchema, { endDate: true, active: true }), {
  email: email(),
});

export const inviteSchema = z.partial(namedInviteSchema, { name: true });

export const inviteCodeSchema = z.object({ code: code('Enter the code from your invitation.') });

export const acceptInviteSchema = z.extend(inviteCodeSchema, {
  deleteMyOrganization: z.optional(yesOrNo()),
});
