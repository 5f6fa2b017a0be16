import * as z from 'zod/mini';
import { id, numberInQuery, oneOf, wholeNumber } from './fields.js';
import { reportQuery } from './reports.js';

/**
 * `scope` counts where no team is named. `limit` counts people, the absent before those at home, and
 * the answer says if there are `more`.
 */
export const calendarQuery = z.extend(reportQuery, {
  scope: z.optional(oneOf(['everyone', 'colleagues'])),
  limit: z.optional(numberInQuery(wholeNumber(1, 200))),
  leaveTypeId: z.optional(id('Choose a leave type from the list.')),
});
