import * as z from 'zod/mini';
import { date, id, notBeforeStart, optionalMemberId } from './fields.js';

export const deputySchema = z
  .object({
    memberId: optionalMemberId(),
    deputyId: id('Choose who decides in the meantime.'),
    startDate: date('Pick the first day.'),
    endDate: date('Pick the last day.'),
  })
  .check(notBeforeStart('endDate'));

export const deputyCandidatesQuery = z.object({
  startDate: z.optional(date()),
  endDate: z.optional(date()),
});
