import * as z from 'zod/mini';
import { id } from './fields.js';
import { reportQuery } from './reports.js';

export const calendarQuery = z.extend(reportQuery, {
  leaveTypeId: z.optional(id('Choose a leave type from the list.')),
});
