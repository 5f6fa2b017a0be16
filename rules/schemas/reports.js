import * as z from 'zod/mini';
import { date, id } from './fields.js';

export const reportQuery = z.object({
  from: date('Pick the first day.'),
  to: date('Pick the last day.'),
  teamId: z.optional(id('Choose a team from the list.')),
});
