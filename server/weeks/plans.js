import { addDays, earlier, later } from '@awaybook/rules/dates';
import { planDays } from '@awaybook/rules/hours/targets';
import { distinct, indexById } from '@awaybook/rules/lists';
import { leaveTypesOf } from '../leaveTypes/queries.js';
import { loadRecords } from '../schedules/records.js';
import { loadSchedules } from '../schedules/schedules.js';

const sundayOf = monday => addDays(monday, 6);

/** Reads what the targets of some weeks rest on, and gives the function that plans one's days. */
export async function loadPlanner(ctx, weeks) {
  const mondays = weeks.map(week => week.monday);
  const scope = {
    memberIds: distinct(weeks.map(week => week.memberId)),
    from: mondays.reduce(earlier),
    to: sundayOf(mondays.reduce(later)),
  };
  const [schedules, records] = await Promise.all([
    loadSchedules(ctx, scope),
    loadRecords(ctx, scope),
  ]);
  const types = indexById(records.size > 0 ? await leaveTypesOf(ctx) : []);

  return ({ memberId, monday, masked }) =>
    planDays(
      { schedule: schedules.get(memberId), records: records.get(memberId) ?? [], types },
      { from: monday, to: sundayOf(monday), today: ctx.today, masked },
    );
}
