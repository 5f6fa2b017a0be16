import { countDates } from '@awaybook/rules/dates';
import { assertNearToday, assertRange, LIMITS } from '@awaybook/rules/limits';
import { findTeam } from '../teams/queries.js';
import { peopleToReportOn } from './queries.js';

/** The people whom a report covers, once its range and team have been checked. */
export async function peopleInScope(ctx, { from, to, teamId }) {
  assertNearToday({ from, to }, ctx.today);
  assertRange({ from, to }, { field: 'to', years: LIMITS.reportYears });
  if (teamId) await findTeam(ctx, teamId);
  return peopleToReportOn(ctx, { from, to, teamId });
}

/**
 * Splits people into batches of about `personDays` days in all. Working through one at a time
 * bounds the memory that a report takes, and lets other requests in between.
 */
export function* inBatches(people, { from, to }, personDays) {
  const size = Math.ceil(personDays / countDates(from, to));
  for (let start = 0; start < people.length; start += size) {
    const batch = people.slice(start, start + size);
    yield { batch, scope: { from, to, memberIds: batch.map(person => person.memberId) } };
  }
}
