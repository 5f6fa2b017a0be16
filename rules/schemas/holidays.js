import * as z from 'zod/mini';
import { PARTS } from '../schedule.js';
import { date, id, name, numberInQuery, oneOf, text, year } from './fields.js';

const TICK_DAYS = 'Tick at least one day.';

const holidayYear = year('Choose a year.');
const placeCode = message => text(message, 20).check(z.toUpperCase());

const holiday = z.object(
  { date: date(), name: name('Enter the holiday’s name.'), part: z.optional(oneOf(PARTS)) },
  TICK_DAYS,
);

export const holidaySchema = z.extend(holiday, { calendarId: z.nullish(id()) });

export const holidayChangesSchema = z.partial(holiday);

/** The country and region are remembered, to suggest the same ones next year. */
export const holidayBatchSchema = z.object({
  calendarId: z.nullish(id()),
  country: z.nullish(placeCode('Choose a country.')),
  region: z.nullish(placeCode('Choose a region.')),
  holidays: z
    .array(holiday, TICK_DAYS)
    .check(z.minLength(1, TICK_DAYS), z.maxLength(366, 'Add a year’s holidays at a time.')),
});

export const holidayFilterSchema = z.object({
  calendarId: z.optional(id()),
  year: z.optional(numberInQuery(holidayYear)),
  from: z.optional(date()),
  to: z.optional(date()),
});

export const suggestionsSchema = z.object({
  country: placeCode('Choose a country.'),
  region: z.optional(placeCode('Choose a region.')),
  year: numberInQuery(holidayYear),
});

export const calendarSchema = z.object({ name: name('Enter the calendar’s name.') });

/** Home does not remind the admins that `quietYear` has no holidays. */
export const calendarChangesSchema = z.partial(
  z.extend(calendarSchema, { quietYear: holidayYear }),
);
