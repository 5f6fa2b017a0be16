import { Readable } from 'node:stream';
import { isOfferedType } from '@awaybook/rules/balances/leaveTypes';
import { countRange, figuresOf } from '@awaybook/rules/reports/figures';
import { leaveTypesOf } from '../leaveTypes/queries.js';
import { loadRecords } from '../schedules/records.js';
import { loadSchedules } from '../schedules/schedules.js';
import { workReader } from './queries.js';
import { inBatches, peopleInScope } from './scope.js';

const PERSON_DAYS_AT_ONCE = 20_000;

function countPeople(ctx, people, range) {
  const readWork = workReader(ctx, range);
  const when = { ...range, today: ctx.today };

  async function countBatch({ batch, scope }) {
    const [entriesOf, records, schedules] = await Promise.all([
      readWork(scope.memberIds),
      loadRecords(ctx, scope),
      loadSchedules(ctx, scope),
    ]);
    return batch.flatMap(({ employed, ...person }) => {
      const id = person.memberId;
      const count = countRange(
        { schedule: schedules.get(id), records: records.get(id) ?? [], entries: entriesOf(id) },
        when,
      );
      // Hours logged outside someone's employment dates still have to be paid.
      return employed || count.minutes > 0 ? [{ person, count }] : [];
    });
  }

  // The database reads one batch while this process counts another.
  return Readable.from(inBatches(people, range, PERSON_DAYS_AT_ONCE))
    .flatMap(countBatch, { concurrency: 2 })
    .toArray();
}

export async function buildReport(ctx, query) {
  const { from, to } = query;
  const [people, types] = await Promise.all([peopleInScope(ctx, query), leaveTypesOf(ctx)]);
  const counted = await countPeople(ctx, people, { from, to });
  const counts = counted.map(({ count }) => count);

  const taken = type => counts.some(count => count.leaveDays[type.id]);
  const leaveTypes = types
    .filter(type => type.kind === 'leave' && (isOfferedType(type, ctx.org) || taken(type)))
    .map(({ id, name, color }) => ({ id, name, color }));

  return {
    from,
    to,
    leaveTypes,
    totals: figuresOf(counts, leaveTypes),
    rows: counted.map(({ person, count }) => ({ ...person, ...figuresOf([count], leaveTypes) })),
  };
}
