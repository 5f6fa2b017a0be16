import { assertNearToday, assertRange, LIMITS } from '@awaybook/rules/limits';
import { indexById } from '@awaybook/rules/lists';
import { loadSchedules } from '../schedules/schedules.js';
import { findTeam } from '../teams/queries.js';
import { peopleToReportOn } from './queries.js';

/** Checks a report's range and team, and gives whom it covers, in order, with their schedules. */
export async function scopeOf(ctx, { from, to, teamId }) {
  const range = { from, to };
  assertNearToday(range, ctx.today);
  assertRange(range, { field: 'to', years: LIMITS.reportYears });
  if (teamId) await findTeam(ctx, teamId);

  const people = indexById(await peopleToReportOn(ctx, teamId));
  const memberIds = [...people.keys()];
  return { range, memberIds, people, schedules: await loadSchedules(ctx, { ...range, memberIds }) };
}
