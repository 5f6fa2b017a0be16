import * as z from 'zod/mini';
import { DAY_MINUTES } from '../hours/times.js';
import { LOCATION_NAMES } from '../hours/wording.js';
import * as field from './fields.js';

const version = () => field.version(0, 'Give the version that was last read.');

export const entrySchema = z
  .object({
    date: field.date(),
    start: field.time('Enter a start such as 08:00.'),
    end: z.nullable(field.time('Enter an end such as 16:30.')),
    endsNextDay: z._default(field.yesOrNo(), false),
    breakMinutes: field.wholeNumber(0, DAY_MINUTES, 'Enter the break in minutes, such as 30.'),
    location: field.oneOf(Object.keys(LOCATION_NAMES), 'Choose Office or Home.'),
    note: z._default(field.note(), ''),
    memberId: field.optionalMemberId(),
    version: z.optional(version()),
  })
  .check(z.overwrite(entry => (entry.end ? entry : { ...entry, endsNextDay: false })));

export const entryVersionSchema = z.object({
  memberId: field.optionalMemberId(),
  version: z.optional(field.numberInQuery(version())),
});

export const byIsoWeek = z.object({ isoWeek: field.isoWeek() });

export const ofMemberSchema = z.object({ memberId: field.optionalMemberId() });

export const weekStepSchema = z.extend(ofMemberSchema, {
  comment: z.nullish(field.note()),
  version: z.optional(version()),
});

export const rejectWeekSchema = z.extend(weekStepSchema, {
  comment: field.requiredNote('Add a comment that says what to change.'),
});

export const reopenWeekSchema = z.extend(weekStepSchema, {
  comment: field.requiredNote('Add a comment that says why the week is reopened.'),
});
