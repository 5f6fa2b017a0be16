import * as z from 'zod/mini';
import { date, id, optionalMemberId } from './fields.js';

export const deputySchema = z
  .object({
    memberId: optionalMemberId(),
    deputyId: id('Choose who decides in the meantime.'),
    startDate: date('Pick the first day.'),
    endDate: date('Pick the last day.'),
  })
  .check(
    z.refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      error: 'Pick a last day on or after the first.',
    }),
  );

export const deputyCandidatesQuery = z.object({
  startDate: z.optional(date()),
  endDate: z.optional(date()),
});
