import { coversHalf, isLive, lastDateOf } from '../coverage.js';
import { eachDate, earlier, later } from '../dates.js';
import { HALVES, workingMinutesOn } from '../schedule.js';

const BLOCKED_BY = {
  leave: ['leave', 'sick'],
  wfh: ['leave', 'sick', 'wfh'],
  sick: ['sick'],
};

/**
 * The first of a member's records that stands in a request's way, as { record, date }, or undefined.
 * Halves that `held` covers are not judged again: it is what the request changes or replaces.
 */
export function findOverlap({ schedule, records }, request, { held, today }) {
  // Nobody is sick twice at once, on a day off either. Leave only claims the halves that it costs.
  const claims = (date, half) =>
    coversHalf(request, date, half, today) &&
    !(held && coversHalf(held, date, half, today)) &&
    (request.kind === 'sick' || workingMinutesOn(schedule, date)[half] > 0);

  for (const record of records) {
    if (record.id === request.id || !isLive(record)) continue;
    if (!BLOCKED_BY[request.kind].includes(record.kind)) continue;
    const date = eachDate(
      later(record.startDate, request.startDate),
      earlier(lastDateOf(record, today), lastDateOf(request, today)),
    ).find(day => HALVES.some(half => claims(day, half) && coversHalf(record, day, half, today)));
    if (date) return { record, date };
  }
  return undefined;
}
