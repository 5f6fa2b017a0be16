import { sumOf, toHours } from '@awaybook/rules/amounts';
import { isoWeekOf } from '@awaybook/rules/dates';
import { overtimeOf } from '@awaybook/rules/hours/overtime';
import { workWeekOn } from '@awaybook/rules/schedule';
import { loadWorkWeeks } from '../organizations/workWeeks.js';
import { submittedWeeks } from './queries.js';

/** Submitted weeks with their totals but no days or entries, which is all that a queue lists. */
export async function loadSubmittedTotals(ctx, ids) {
  if (ids.length === 0) return [];
  const [weeks, workWeeks] = await Promise.all([submittedWeeks(ctx, ids), loadWorkWeeks(ctx)]);
  const overtimeOn = ([date, minutes]) =>
    overtimeOf(minutes, workWeekOn({ workWeeks }, date).dailyMinutes);
  return weeks.map(({ workedByDate, ...week }) => ({
    ...week,
    isoWeek: isoWeekOf(week.monday),
    totalHours: toHours(week.workedMinutes),
    targetHours: toHours(week.targetMinutes),
    overtimeHours: toHours(sumOf(Object.entries(workedByDate ?? {}), overtimeOn)),
  }));
}
