import * as z from 'zod/mini';
import { ROLES } from '../roles.js';
import { date, email, id, name, oneOf, searchText, wholeNumber, yesOrNo } from './fields.js';

export const memberSchema = z.object({
  name: name('Enter their name.'),
  email: z.nullish(email()),
  role: z.optional(oneOf(ROLES)),
  approverId: z.nullish(id()),
  teamId: z.nullish(id()),
  holidayCalendarId: z.nullish(id()),
  startDate: z.nullish(date()),
  endDate: z.nullish(date()),
  active: z.optional(yesOrNo()),
});

export const memberChangesSchema = z.partial(memberSchema);

export const membersQuery = z.object({
  search: searchText(),
  teamId: z.optional(id()),
  role: z.optional(oneOf(ROLES)),
  status: z.optional(oneOf(['current', 'left'])),
  scope: z.optional(oneOf(['reviewed'])),
});

const TICK_PEOPLE = 'Tick at least one person.';

export const moveMembersSchema = z.extend(
  z.pick(memberSchema, { teamId: true, approverId: true, holidayCalendarId: true }),
  {
    memberIds: z
      .array(id(), TICK_PEOPLE)
      .check(
        z.minLength(1, TICK_PEOPLE),
        z.maxLength(2000, 'Move at most 2,000 people at a time.'),
      ),
  },
);

export const leavingSchema = z.object({ endDate: date('Pick their last day.') });

export const teamSchema = z.object({
  name: name('Enter the team’s name.'),
  leadId: z.nullish(id()),
  minPresent: z.nullish(wholeNumber(0, 10000)),
});

export const teamChangesSchema = z.partial(teamSchema);
