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

const SPARE_PEOPLE = 15;

const holidaysIn = (schedule, { from, to }) =>
  eachDate(from, to)
    .filter(date => holidayOn(schedule, date))
    .map(date => ({ date, ...holidayOn(schedule, date) }));

/** The `items` of the `memberIds` who have a record in the range, or of the first `limit` by name. */
async function loadItems(ctx, { range, circle, leaveTypeId, limit }) {
  const [members, types, everyonesRecords] = await Promise.all([
    peopleOnCalendar(ctx, { ...range, circle, limit }),
    leaveTypesOf(ctx),
    !circle && !limit && loadRecords(ctx, range),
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
    memberIds,
    items: leaveTypeId ? items.filter(item => item.leaveTypeId === leaveTypeId) : items,
    holidays: holidaysIn(schedules.get(viewerId), range),
  };
}

/**
 * The limit counts only people who show. Otherwise it would give away records that show nothing, such
 * as sickness on a day off or with an open end.
 */
async function loadFirstPeople(ctx, filters, limit) {
  function cut({ memberIds, items, holidays }) {
    const showing = new Set(items.map(item => item.memberId));
    const first = new Set(memberIds.filter(id => showing.has(id)).slice(0, limit));
    const more = showing.size > limit;
    return { items: items.filter(item => first.has(item.memberId)), holidays, more };
  }
  const likelyEnough = await loadItems(ctx, { ...filters, limit: limit + SPARE_PEOPLE });
  const answer = cut(likelyEnough);
  const sawEveryone = likelyEnough.memberIds.length < limit + SPARE_PEOPLE;
  return answer.more || sawEveryone ? answer : cut(await loadItems(ctx, filters));
}

export async function readCalendar(ctx, { from, to, teamId, scope, leaveTypeId, limit }) {
  const range = { from, to };
  assertNearToday(range, ctx.today);
  assertRange(range, { field: 'to', days: LIMITS.calendarDays });

  const circle = teamId ?? (scope === 'colleagues' && (await ownCircle(ctx)));
  const filters = { range, circle, leaveTypeId };
  const [{ items, holidays, more }] = await Promise.all([
    limit ? loadFirstPeople(ctx, filters, limit) : loadItems(ctx, filters),
    teamId && findTeam(ctx, teamId),
  ]);
  return { items, nextCursor: null, holidays, more };
}
