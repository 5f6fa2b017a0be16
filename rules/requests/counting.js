import { countedDays, lastDateOf, workingHalvesOf } from '../coverage.js';

/**
 * A half counts once, so some of an approved record's days may count as another kind of record:
 * { sick: 2 } for leave of which two days were given back.
 */
export function daysCountedOtherwise(schedule, record, records, today) {
  const when = { today, from: record.startDate, to: lastDateOf(record, today) };
  const counted = countedDays(schedule, records, when);
  const daysByKind = {};
  for (const { date, half } of workingHalvesOf(schedule, record, when)) {
    const kind = counted.get(date)?.[half]?.kind ?? record.kind;
    if (kind !== record.kind) daysByKind[kind] = (daysByKind[kind] ?? 0) + 0.5;
  }
  return daysByKind;
}
