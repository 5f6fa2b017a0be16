import { loadRecords } from './records.js';
import { loadSchedules } from './schedules.js';

/**
 * Reads what days are counted against in a scope, { memberIds, from?, to? }, and gives
 * `memberId => { schedule, records }`.
 */
export async function loadSurroundings(ctx, scope) {
  const [schedules, records] = await Promise.all([
    loadSchedules(ctx, scope),
    loadRecords(ctx, scope),
  ]);
  return memberId => ({ schedule: schedules.get(memberId), records: records.get(memberId) ?? [] });
}
