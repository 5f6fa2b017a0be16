import * as z from 'zod/mini';
import { distinct } from '../lists.js';
import { amount, date, name, wholeNumber } from './fields.js';
import { PICK_DAYS } from './workPatterns.js';

const identity = {
  name: name('Enter the organization’s name.'),
  timeZone: name('Choose a time zone.'),
};

const workDays = z.array(wholeNumber(1, 7), PICK_DAYS).check(
  z.minLength(1, PICK_DAYS),
  z.overwrite(days => distinct(days).sort()),
);

const dailyHours = amount(0.5, 24);

export const organizationSchema = z.object({
  ...identity,
  workDays,
  dailyHours: z._default(dailyHours, 8),
});

/** `from` is the first day of a new work week. With null, the earliest one is corrected. */
export const organizationChangesSchema = z.partial(
  z.object({
    ...identity,
    workDays,
    dailyHours,
    from: z.nullable(date('Pick the first day of this work week.')),
    leaveYearStartMonth: wholeNumber(1, 12, 'Choose a month.'),
    timeBankFrom: z.nullable(date()),
  }),
);
