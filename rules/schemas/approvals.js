import * as z from 'zod/mini';
import { id, oneOf, version } from './fields.js';
import { giveBackSchema, rejectionSchema } from './requests.js';

export const ITEM_KINDS = ['leave', 'cancellation', 'giveBack', 'week'];
export const MOST_APPROVED_AT_ONCE = 100;

/** `scope` everyone is for admins. `id` is that of one request or week. */
export const approvalsQuery = z.object({
  scope: z.optional(oneOf(['mine', 'everyone'])),
  kind: z.optional(oneOf(ITEM_KINDS)),
  teamId: z.optional(id()),
  memberId: z.optional(id()),
  id: z.optional(id()),
});

/** `version` and a give-back's `halves` are those that the reviewer saw. */
const itemToApprove = z.object(
  {
    kind: oneOf(ITEM_KINDS),
    id: id(),
    version: z.optional(version(1)),
    halves: giveBackSchema.shape.halves,
  },
  'Choose one from the list.',
);

export const approveSeveralSchema = z.object({
  items: z
    .array(itemToApprove, 'Tick what you want to approve.')
    .check(
      z.minLength(1, 'Tick what you want to approve.'),
      z.maxLength(MOST_APPROVED_AT_ONCE, `Approve at most ${MOST_APPROVED_AT_ONCE} at once.`),
    ),
});

/** What the reviewer types to turn down an item of any kind. */
export const turnDownSchema = z.pick(rejectionSchema, { comment: true });
