import { isOfferedType } from '@awaybook/rules/balances/leaveTypes';
import { countRange, figuresOf } from '@awaybook/rules/reports/figures';
import { employedWithin } from '@awaybook/rules/schedule';
import { leaveTypesOf } from '../leaveTypes/queries.js';
import { workOfEach } from './queries.js';
import { scopeOf } from './scope.js';

async function countPeople(ctx, { range, memberIds, people, schedules }) {
  const when = { ...range, today: ctx.today };
  const counted = [];
  for await (const { id, records, entries } of workOfEach(ctx, memberIds, range)) {
    const { name, email, team } = people.get(id);
    const schedule = schedules.get(id);
    const count = countRange({ schedule, records, entries }, when);
    // Hours logged outside someone's employment dates still have to be paid.
    if (count.minutes > 0 || employedWithin(schedule, range).length > 0) {
      counted.push({ person: { memberId: id, name, email, team }, count });
    }
  }
  return counted;
}

/** Reading takes PostgreSQL twice as long as counting takes here, so two connections share it. */
async function countInHalves(ctx, scope) {
  const middle = Math.ceil(scope.memberIds.length / 2);
  const halves = [scope.memberIds.slice(0, middle), scope.memberIds.slice(middle)];
  const counting = halves.map(memberIds => countPeople(ctx, { ...scope, memberIds }));
  return (await Promise.all(counting)).flat();
}

export async function buildReport(ctx, query) {
  const [scope, types] = await Promise.all([scopeOf(ctx, query), leaveTypesOf(ctx)]);
  const counted = await countInHalves(ctx, scope);
  const counts = counted.map(({ count }) => count);

  const taken = type => counts.some(count => count.leaveDays[type.id]);
  const leaveTypes = types
    .filter(type => type.kind === 'leave' && (isOfferedType(type, ctx.org) || taken(type)))
    .map(({ id, name, color }) => ({ id, name, color }));

  return {
    ...scope.range,
    leaveTypes,
    totals: figuresOf(counts, leaveTypes),
    rows: counted.map(({ person, count }) => ({ ...person, ...figuresOf([count], leaveTypes) })),
  };
}
