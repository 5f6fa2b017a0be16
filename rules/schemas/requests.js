import * as z from 'zod/mini';
import { STATUSES } from '../requests/states.js';
import {
  date,
  id,
  notBeforeStart,
  note,
  oneOf,
  optionalMemberId,
  requiredNote,
  switchInQuery,
  version,
  yesOrNo,
} from './fields.js';

const NAME_HALVES = 'Name the half days that were shown.';

const flag = () => z._default(yesOrNo(), false);

/** Leave, home days and sickness alike. Only sickness may leave out `endDate`. */
export const requestSchema = z
  .object({
    id: z.optional(id('Send a UUID as the id.')),
    memberId: optionalMemberId(),
    leaveTypeId: id('Choose a type.'),
    startDate: date('Pick the first day.'),
    endDate: z.nullish(date('Pick the last day.')),
    expectedEndDate: z.nullish(date()),
    startHalf: flag(),
    endHalf: flag(),
    reason: z.nullish(note()),
    replacesId: z.nullish(id('Choose the leave to change.')),
  })
  .check(notBeforeStart('endDate'), notBeforeStart('expectedEndDate'));

const whatWasSeen = {
  expectedStatus: z.optional(oneOf(STATUSES)),
  expectedVersion: z.optional(version(1)),
};

export const stepSchema = z.object({ ...whatWasSeen, comment: z.nullish(note()) });

export const rejectionSchema = z.object({
  ...whatWasSeen,
  comment: requiredNote('Write a comment, so that they know why.'),
});

export const recoverySchema = z.object({
  endDate: date('Pick the last sick day.'),
  endHalf: flag(),
});

/** A null `expectedEndDate` leaves the sickness with no end in sight. */
export const extensionSchema = z.object({ expectedEndDate: z.nullable(date()) });

const halfKey = z
  .string(NAME_HALVES)
  .check(z.regex(/^\d{4}-\d\d-\d\d:(morning|afternoon)$/, NAME_HALVES));

/** `halves` are those that the reviewer was shown; left out, all that are undecided. */
export const giveBackSchema = z.object({
  accept: yesOrNo(),
  halves: z.optional(z.array(halfKey, NAME_HALVES).check(z.minLength(1, NAME_HALVES))),
  comment: z.nullish(note()),
});

export const requestFilters = {
  memberId: optionalMemberId(),
  status: z.optional(
    z
      .pipe(
        z.string('Separate statuses with commas.'),
        z.transform(text => text.split(',')),
      )
      .check(
        z.refine(
          statuses => statuses.every(status => STATUSES.includes(status)),
          `Choose from ${STATUSES.join(', ')}.`,
        ),
      ),
  ),
  from: z.optional(date()),
  to: z.optional(date()),
  current: z.optional(switchInQuery()),
};
