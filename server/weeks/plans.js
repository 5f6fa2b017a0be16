import { earlier, later, sundayOf } from '@awaybook/rules/dates';
import { planDays } from '@awaybook/rules/hours/targets';
import { distinct, indexById } from '@awaybook/rules/lists';
import { leaveTypesOf } from '../leaveTypes/queries.js';
import { loadSurroundings } from '../schedules/surroundings.js';

/** Reads what the targets of some weeks rest on, and gives the function that plans one's days. */
export async function loadPlanner(ctx, weeks) {
  const mondays = weeks.map(week => week.monday);
  const scope = {
    memberIds: distinct(weeks.map(week => week.memberId)),
    from: mondays.reduce(earlier),
    to: sundayOf(mondays.reduce(later)),
  };
  const around = await loadSurroundings(ctx, scope);
  const hasRecords = scope.memberIds.some(id => around(id).records.length > 0);
  const types = indexById(hasRecords ? await leaveTypesOf(ctx) : []);

  return ({ memberId, monday, masked }) =>
    planDays(
      { ...around(memberId), types },
      { from: monday, to: sundayOf(monday), today: ctx.today, masked },
    );
}
