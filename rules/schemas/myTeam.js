import * as z from 'zod/mini';
import { LIMITS } from '../limits.js';
import { PLACES } from '../staffing/presence.js';
import { id, oneOf, text } from './fields.js';

export const myTeamSummaryQuery = z.object({ teamId: z.optional(id()) });

export const myTeamQuery = z.extend(myTeamSummaryQuery, {
  search: z.optional(text('Type part of a name.', LIMITS.nameLength)),
  show: z.optional(oneOf([...PLACES, 'unsubmitted'])),
});
