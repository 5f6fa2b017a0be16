import { toHours } from '@awaybook/rules/amounts';
import { isoWeekOf } from '@awaybook/rules/dates';
import { indexById } from '@awaybook/rules/lists';
import { placeOn, PLACES, presenceOn } from '@awaybook/rules/staffing/presence';
import { pageOf } from '../db/paging.js';
import { leaveTypesOf } from '../leaveTypes/queries.js';
import { loadSurroundings } from '../schedules/surroundings.js';
import { peopleOnPage, peopleToCount } from './queries.js';
import { lastMonday } from './unsubmitted.js';

async function withTodaysPlans(ctx, people) {
  const scope = { memberIds: people.map(person => person.id), from: ctx.today, to: ctx.today };
  const around = await loadSurroundings(ctx, scope);
  return people.map(person => ({ ...person, ...around(person.id) }));
}

async function placeEveryone(ctx, filters) {
  const people = await withTodaysPlans(ctx, await peopleToCount(ctx, filters));
  return people.map(person => ({ ...person, place: placeOn(ctx.today, person).place }));
}

/** How many of the caller's people are at each place today, and how many owe last week. */
export async function summarizeMyTeam(ctx, filters) {
  const people = await placeEveryone(ctx, filters);
  const countAt = place => [place, people.filter(person => person.place === place).length];
  return {
    people: people.length,
    ...Object.fromEntries(PLACES.map(countAt)),
    unsubmitted: people.filter(person => person.unsubmitted).length,
  };
}

/** `hours` is null for a week with no entries. */
const presentWeek = (date, week) => ({
  id: week?.id ?? null,
  isoWeek: isoWeekOf(date),
  status: week?.status ?? 'draft',
  hours: week && week.minutes !== null ? toHours(week.minutes) : null,
});

export async function listMyTeam(ctx, query) {
  const { today } = ctx;
  // Only the rules can tell where someone is, so this one filter has to look at everybody.
  const among =
    PLACES.includes(query.show) &&
    (await placeEveryone(ctx, query))
      .filter(({ place }) => place === query.show)
      .map(({ id }) => id);

  const [rows, types] = await Promise.all([
    peopleOnPage(ctx, { ...query, among }),
    leaveTypesOf(ctx).then(indexById),
  ]);
  const { items, nextCursor } = pageOf(rows, query.limit, row => [row.sortName, row.id]);
  const present = person => ({
    id: person.id,
    name: person.name,
    teamId: person.teamId,
    team: person.team,
    unsubmitted: person.unsubmitted,
    today: presenceOn(today, person, types),
    thisWeek: presentWeek(today, person.thisWeek),
    lastWeek: presentWeek(lastMonday(today), person.lastWeek),
  });
  return { items: (await withTodaysPlans(ctx, items)).map(present), nextCursor };
}
