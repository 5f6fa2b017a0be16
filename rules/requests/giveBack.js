// Sickness that falls on leave. Each such half stays leave until it is decided: a sick record lists
// the keys of those `givenBack` and those `keptAsLeave`.
import { coversHalf, halfKey, isApproved, lastDateOf, workingHalvesOf } from '../coverage.js';
import { earlier, later } from '../dates.js';

export const dateOfHalf = key => key.slice(0, 10);

const approvedLeaveIn = records =>
  records.filter(record => record.kind === 'leave' && isApproved(record));

/** The keys, in order, of the working halves on which the sickness falls on approved leave. */
export function halvesOnLeave(schedule, sickness, records, today) {
  const lastDate = lastDateOf(sickness, today);
  const leave = approvedLeaveIn(records).filter(
    record => record.startDate <= lastDate && record.endDate >= sickness.startDate,
  );
  if (leave.length === 0) return [];
  return workingHalvesOf(schedule, sickness, { today })
    .filter(({ date, half }) => leave.some(record => coversHalf(record, date, half, today)))
    .map(({ date, half }) => halfKey(date, half));
}

/** Those of them that are still to be decided. Open sickness may have grown into another's. */
export function giveBackHalves(schedule, sickness, records, today) {
  if (!isApproved(sickness)) return [];
  const decided = new Set([
    ...[sickness, ...records].flatMap(record => record.givenBack ?? []),
    ...(sickness.keptAsLeave ?? []),
  ]);
  return halvesOnLeave(schedule, sickness, records, today).filter(key => !decided.has(key));
}

/**
 * The date from which there is a half to decide, or null. Sickness with no end grows into later
 * leave with no write, so it is taken to run on.
 */
export function giveBackDueOn(schedule, sickness, records, today) {
  if (giveBackHalves(schedule, sickness, records, today).length > 0) {
    return earlier(sickness.giveBackDueOn, today);
  }
  const endOfLeave = approvedLeaveIn(records).reduce(
    (date, record) => later(date, record.endDate),
    today,
  );
  const [first] = giveBackHalves(schedule, sickness, records, endOfLeave);
  return first ? dateOfHalf(first) : null;
}

/** A decision lapses with its half, so a half that becomes sick again is asked about again. */
export function decisionsStillCovered(sickness, today) {
  const isCovered = key => coversHalf(sickness, ...key.split(':'), today);
  return {
    givenBack: sickness.givenBack.filter(isCovered),
    keptAsLeave: sickness.keptAsLeave.filter(isCovered),
  };
}
