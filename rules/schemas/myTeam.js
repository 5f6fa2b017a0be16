import * as z from 'zod/mini';
import { PLACES } from '../staffing/presence.js';
import { id, oneOf, searchText } from './fields.js';

export const myTeamSummaryQuery = z.object({ teamId: z.optional(id()) });

export const myTeamQuery = z.extend(myTeamSummaryQuery, {
  search: searchText(),
  show: z.optional(oneOf([...PLACES, 'unsubmitted'])),
});
