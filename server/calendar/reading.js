import { calendarItems } from '@awaybook/rules/calendar/items';
import { eachDate } from '@awaybook/rules/dates';
import { assertNearToday, assertRange, LIMITS } from '@awaybook/rules/limits';
import { distinct, indexById } from '@awaybook/rules/lists';
import { holidayOn } from '@awaybook/rules/schedule';
import { leaveTypesOf, typeAmong } from '../leaveTypes/queries.js';
import { loadRecords } from '../schedules/records.js';
import { loadSchedules } from '../schedules/schedules.js';
import { ownCircle } from '../staffing/circles.js';
import { findTeam } from '../teams/queries.js';
import { peopleOnCalendar } from './queries.js';

const SPARE_PEOPLE = 10;

const holidaysIn = (schedule, { from, to }) =>
  eachDate(from, to)
    .filter(date => holidayOn(schedule, date))
    .map(date => ({ date, ...holidayOn(schedule, date) }));

/** The `items` of the `memberIds` with a record in the range, which a `limit` may have `cutShort`. */
async function loadItems(ctx, { range, circle, leaveTypeId, limit }) {
  const [found, types, everyonesRecords] = await Promise.all([
    peopleOnCalendar(ctx, { ...range, circle, limit }),
    leaveTypesOf(ctx),
    !circle && !limit && loadRecords(ctx, range),
  ]);
  if (leaveTypeId) typeAmong(types, leaveTypeId);

  const viewerId = ctx.member.id;
  const members = indexById(found);
  const memberIds = [...members.keys()];
  const [schedules, records] = await Promise.all([
    loadSchedules(ctx, { ...range, memberIds: [viewerId, ...memberIds] }),
    everyonesRecords || loadRecords(ctx, { ...range, memberIds }),
  ]);
  const people = [...members.values()].map(({ id, name }) => ({
    id,
    name,
    schedule: schedules.get(id),
    records: records.get(id) ?? [],
  }));

  const items = calendarItems({ people, types, viewerId }, { ...range, today: ctx.today });
  return {
    memberIds,
    cutShort: found.length === limit,
    items: leaveTypeId ? items.filter(item => item.leaveTypeId === leaveTypeId) : items,
    holidays: holidaysIn(schedules.get(viewerId), range),
  };
}

function idsShowingIn(items, memberIds) {
  const showing = new Set(items.map(item => item.memberId));
  return memberIds.filter(id => showing.has(id));
}

const isAbsence = item => !item.working;
const absentIn = ({ items, memberIds }) => idsShowingIn(items.filter(isAbsence), memberIds);

/**
 * The absent come first, so that many home days push none of them out. The limit counts only people
 * who show. Otherwise it would give away records that show nothing, such as sickness on a day off or
 * with an open end.
 */
async function loadFirstPeople(ctx, filters, limit) {
  let loaded = await loadItems(ctx, { ...filters, limit: limit + SPARE_PEOPLE });
  if (loaded.cutShort && absentIn(loaded).length <= limit) loaded = await loadItems(ctx, filters);

  const { items, memberIds, holidays } = loaded;
  const inTurn = distinct([...absentIn(loaded), ...idsShowingIn(items, memberIds)]);
  const first = new Set(inTurn.slice(0, limit));
  const more = inTurn.length > limit;
  return { items: items.filter(item => first.has(item.memberId)), holidays, more };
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
