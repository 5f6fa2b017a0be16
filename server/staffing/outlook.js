import { lastDateOf } from '@awaybook/rules/coverage';
import { earlier, later } from '@awaybook/rules/dates';
import { distinct } from '@awaybook/rules/lists';
import { outlookOf } from '@awaybook/rules/staffing/outlook';
import { loadSchedules } from '../schedules/schedules.js';
import { teamsAround } from './queries.js';

export const ALL_CLEAR = { overlaps: [], shortDates: [], tightDates: [] };

const needsCounting = team => team.minPresent || team.colleagues.length > 0;

/**
 * How each request's team stands on its dates (see rules/staffing/outlook.js), in the same order:
 * [{ team, minPresent, overlaps, shortDates, tightDates }]. A request, saved or not, is
 * { memberId, kind, startDate, endDate, startHalf, endHalf }. It takes two queries at most.
 */
export async function teamOutlook(ctx, requests) {
  if (requests.length === 0) return [];
  const { today } = ctx;
  const spans = requests.map(request => ({
    memberId: request.memberId,
    from: request.startDate,
    to: lastDateOf(request, today),
  }));
  const teams = await teamsAround(ctx, spans);

  const memberIds = distinct(
    teams
      .filter(needsCounting)
      .flatMap(team => [team.memberId, ...team.colleagues.map(colleague => colleague.id)]),
  );
  const schedules =
    memberIds.length > 0 &&
    (await loadSchedules(ctx, {
      memberIds,
      from: spans.map(span => span.from).reduce(earlier),
      to: spans.map(span => span.to).reduce(later),
    }));

  const count = (request, { minPresent, colleagues }) =>
    outlookOf(request, {
      today,
      minPresent,
      schedule: schedules.get(request.memberId),
      colleagues: colleagues.map(each => ({ ...each, schedule: schedules.get(each.id) })),
    });

  return teams.map((team, index) => ({
    team: team.name,
    minPresent: team.minPresent,
    ...(needsCounting(team) ? count(requests[index], team) : ALL_CLEAR),
  }));
}
