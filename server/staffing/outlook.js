import { lastDateOf } from '@awaybook/rules/coverage';
import { distinct, groupBy } from '@awaybook/rules/lists';
import { outlookOf } from '@awaybook/rules/staffing/outlook';
import { toRecords } from '../schedules/records.js';
import { teamsAround } from './queries.js';

/** Those who are away come first, by name, which is the order of the overlaps. */
function peopleOf(team, { types, schedules }) {
  const typed = toRecords(team.records).map(record =>
    Object.assign(record, { type: types[record.leaveTypeId] }),
  );
  const records = groupBy(typed, record => record.memberId);
  const names = new Map(team.away);
  return distinct([...names.keys(), ...team.memberIds]).map(id => ({
    id,
    name: names.get(id),
    records: records.get(id) ?? [],
    schedule: schedules.get(id),
  }));
}

/**
 * How each request's team stands on its dates (see rules/staffing/outlook.js), in the same order:
 * [{ team, minPresent, overlaps, shortDates, tightDates }]. A request, saved or not, is
 * { memberId, kind, startDate, endDate, startHalf, endHalf }. It takes one query.
 */
export async function teamOutlook(ctx, requests) {
  if (requests.length === 0) return [];
  const { today } = ctx;
  const spans = requests.map(request => ({
    memberId: request.memberId,
    from: request.startDate,
    to: lastDateOf(request, today),
  }));
  const { teams, types, schedules } = await teamsAround(ctx, spans);
  const people = teams.map(team => peopleOf(team, { types, schedules }));

  return requests.map(request => {
    const { memberId } = request;
    const place = teams.findIndex(team => team.askerIds.includes(memberId));
    const { name, minPresent } = teams[place];
    const colleagues = people[place].filter(({ id }) => id !== memberId);
    const schedule = schedules.get(memberId);
    return {
      team: name,
      minPresent,
      ...outlookOf(request, { today, minPresent, schedule, colleagues }),
    };
  });
}
