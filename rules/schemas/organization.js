import * as z from 'zod/mini';
import { distinct } from '../lists.js';
import { amount, name, wholeNumber } from './fields.js';

const PICK_DAYS = 'Pick at least one working day.';

export const organizationSchema = z.object({
  name: name('Enter the organization’s name.'),
  timeZone: name('Choose a time zone.'),
  workDays: z.array(wholeNumber(1, 7), PICK_DAYS).check(
    z.minLength(1, PICK_DAYS),
    z.overwrite(days => distinct(days).sort()),
  ),
  dailyHours: z._default(amount(0.5, 24), 8),
});
