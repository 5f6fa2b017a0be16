import { indexById } from '@awaybook/rules/lists';
import { ALL_CLEAR } from '@awaybook/rules/staffing/outlook';
import { loadRequests } from '../requests/present.js';
import { teamOutlook } from '../staffing/outlook.js';
import { loadSubmittedTotals } from '../weeks/totals.js';
import { loadBalanceChanges } from './balanceChanges.js';

const isWeek = item => item.kind === 'week';
const idsOf = items => items.map(item => item.id);

const STILL_WAITS = {
  leave: request => request.status === 'pending',
  cancellation: request => request.status === 'cancel_requested',
  giveBack: request => request.giveBack !== null,
  week: week => week.status === 'submitted',
};

/** Gives each row its `request` or `week`. One decided since it was listed is dropped. */
async function withSubjects(ctx, rows) {
  const loaded = await Promise.all([
    loadRequests(ctx, idsOf(rows.filter(row => !isWeek(row)))),
    loadSubmittedTotals(ctx, idsOf(rows.filter(isWeek))),
  ]);
  const subjects = indexById(loaded.flat());
  return rows
    .filter(({ kind, id }) => subjects.has(id) && STILL_WAITS[kind](subjects.get(id)))
    .map(row => {
      const subject = subjects.get(row.id);
      const { isoWeek } = subject;
      return Object.assign(row, isWeek(row) ? { isoWeek, week: subject } : { request: subject });
    });
}

/**
 * Rows of the queue, each with its subject, what approving it does to the `balances`, and how the
 * team stands, in a fixed number of queries.
 */
export async function presentItems(ctx, rows) {
  const items = await withSubjects(ctx, rows);
  const pending = items.filter(item => item.kind === 'leave').map(item => item.request);
  const [outlooks, changes] = await Promise.all([
    teamOutlook(ctx, pending),
    loadBalanceChanges(ctx, items),
  ]);
  return items.map((item, index) => {
    const outlook = outlooks[pending.indexOf(item.request)] ?? ALL_CLEAR;
    const balance = changes[index].balances[0] ?? null;
    return Object.assign(item, { balance }, changes[index], outlook);
  });
}
