import * as z from 'zod/mini';
import { id, oneOf } from './fields.js';
import { reportQuery } from './reports.js';

/** `scope` counts where no team is named. */
export const calendarQuery = z.extend(reportQuery, {
  scope: z.optional(oneOf(['everyone', 'colleagues'])),
  leaveTypeId: z.optional(id('Choose a leave type from the list.')),
});
