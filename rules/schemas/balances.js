import * as z from 'zod/mini';
import { amount, date, id, numberInQuery, optionalMemberId, requiredNote, year } from './fields.js';

export const leaveYear = () => year('Pick a year.');

export const allowanceDays = () => amount(0, 366, 'Enter a number of days from 0 to 366.');

export const balancesQuery = z.object({
  memberId: optionalMemberId(),
  year: z.optional(numberInQuery(leaveYear())),
});

export const timeBankQuery = z.object({ memberId: optionalMemberId() });

/** Null days return the member to the type's allowance. */
export const allowanceSchema = z.object({
  leaveTypeId: id('Choose a leave type.'),
  year: z.optional(leaveYear()),
  days: z.nullable(allowanceDays()),
});

export const adjustmentSchema = z.object({
  // Made by the client, so that a retry cannot adjust twice.
  id: z.optional(id()),
  memberId: optionalMemberId(),
  leaveTypeId: id('Choose a leave type.'),
  date: date(),
  amount: amount(-9999, 9999, 'Enter an amount, up to 9,999.').check(
    z.refine(value => value !== 0, 'Enter an amount other than 0.'),
  ),
  reason: requiredNote('Say why. The person sees this on their statement.'),
});
