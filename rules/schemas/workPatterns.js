import * as z from 'zod/mini';
import { distinct } from '../lists.js';
import { PARTS } from '../schedule.js';
import { amount, date, oneOf, wholeNumber } from './fields.js';

export const PICK_DAYS = 'Pick at least one working day.';

const day = z.object(
  {
    weekday: wholeNumber(1, 7),
    hours: amount(0.25, 24),
    part: z._default(oneOf(PARTS), 'full'),
  },
  PICK_DAYS,
);

const namesEachOnce = days => distinct(days.map(each => each.weekday)).length === days.length;

/** Null days return the member to the organization's work week. */
export const workPatternSchema = z.object({
  from: date('Pick the first day of this pattern.'),
  days: z.nullable(
    z
      .array(day, PICK_DAYS)
      .check(z.minLength(1, PICK_DAYS), z.refine(namesEachOnce, 'Give each weekday once.')),
  ),
});
