import { calendarItems } from '@awaybook/rules/calendar/items';
import { eachDate } from '@awaybook/rules/dates';
import { assertNearToday, assertRange, LIMITS } from '@awaybook/rules/limits';
import { holidayOn } from '@awaybook/rules/schedule';
import { leaveTypesOf, typeAmong } from '../leaveTypes/queries.js';
import { loadRecords } from '../schedules/records.js';
import { loadSchedules } from '../schedules/schedules.js';
import { ownCircle } from '../staffing/circles.js';
import { findTeam } from '../teams/queries.js';
import { peopleOnCalendar } from './queries.js';

const holidaysIn = (schedule, { from, to }) =>
  eachDate(from, to)
    .filter(date => holidayOn(schedule, date))
    .map(date => ({ date, ...holidayOn(schedule, date) }));

export async function readCalendar(ctx, { from, to, teamId, scope, leaveTypeId, limit }) {
  const range = { from, to };
  assertNearToday(range, ctx.today);
  assertRange(range, { field: 'to', days: LIMITS.calendarDays });

  const circle = teamId ?? (scope === 'colleagues' && (await ownCircle(ctx)));
  const [members, types, everyonesRecords] = await Promise.all([
    peopleOnCalendar(ctx, { ...range, circle, limit }),
    leaveTypesOf(ctx),
    !circle && !limit && loadRecords(ctx, range),
    teamId && findTeam(ctx, teamId),
  ]);
  if (leaveTypeId) typeAmong(types, leaveTypeId);

  const viewerId = ctx.member.id;
  const memberIds = members.map(member => member.id);
  const [schedules, records] = await Promise.all([
    loadSchedules(ctx, { ...range, memberIds: [viewerId, ...memberIds] }),
    everyonesRecords || loadRecords(ctx, { ...range, memberIds }),
  ]);
  const people = members.map(({ id, name }) => ({
    id,
    name,
    schedule: schedules.get(id),
    records: records.get(id) ?? [],
  }));

  const items = calendarItems({ people, types, viewerId }, { ...range, today: ctx.today });
  return {
    items: leaveTypeId ? items.filter(item => item.leaveTypeId === leaveTypeId) : items,
    nextCursor: null,
    reachedLimit: members.length === limit,
    holidays: holidaysIn(schedules.get(viewerId), range),
  };
}
