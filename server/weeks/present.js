import { isoWeekOf } from '@awaybook/rules/dates';
import { tallyWeek } from '@awaybook/rules/hours/tally';
import { groupBy } from '@awaybook/rules/lists';
import { entriesOfWeeks } from '../entries/queries.js';
import { historyOf } from '../history/history.js';
import { loadPlanner } from './plans.js';

// How a target came about would tell sickness from other absence.
const withoutWorkings = ({ dueMinutes, duePart, excused, ...day }) => day;

const withoutCause = line => (line.action === 'retargeted' ? { ...line, comment: null } : line);

/**
 * Weeks, read with WEEK_COLUMNS, with their days, entries and totals, in a fixed number of queries.
 * Set `masked` on a week whose viewer is neither its owner, their approver nor an admin.
 */
export async function presentWeeks(ctx, rows) {
  if (rows.length === 0) return [];
  const [plan, entries] = await Promise.all([
    loadPlanner(ctx, rows),
    entriesOfWeeks(ctx, rows.map(row => row.id).filter(Boolean)),
  ]);
  const entriesByWeek = groupBy(entries, entry => entry.weekId);

  return rows.map(({ masked, ...row }) => {
    const tally = tallyWeek(plan({ ...row, masked }), entriesByWeek.get(row.id) ?? []);
    const days = masked ? tally.days.map(withoutWorkings) : tally.days;
    return { ...row, isoWeek: isoWeekOf(row.monday), ...tally, days };
  });
}

export const presentWeek = async (ctx, row) => (await presentWeeks(ctx, [row]))[0];

export async function historyOfWeek(ctx, { id, masked }) {
  const history = id ? await historyOf(ctx, id) : [];
  return masked ? history.map(withoutCause) : history;
}
