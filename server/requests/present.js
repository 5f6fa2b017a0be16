import { daysOf } from '@awaybook/rules/coverage';
import { earlier } from '@awaybook/rules/dates';
import { distinct } from '@awaybook/rules/lists';
import { giveBackHalves } from '@awaybook/rules/requests/giveBack';
import { isGrowing } from '@awaybook/rules/requests/states';
import { sql } from '../db/sql.js';
import { loadSurroundings } from '../schedules/surroundings.js';
import { findRequest, requestsWhere } from './queries.js';

/** Reads what these requests are counted against, and gives `memberId => { schedule, records }`. */
export const surroundingsOfAll = (ctx, rows) =>
  loadSurroundings(ctx, {
    memberIds: distinct(rows.map(row => row.memberId)),
    from: rows.map(row => row.startDate).reduce(earlier),
  });

export const surroundingsOf = async (ctx, row) =>
  (await surroundingsOfAll(ctx, [row]))(row.memberId);

/** Rows as the API gives them. Sickness grows with no write, so it is counted here. */
export async function presentRequests(ctx, rows) {
  const { today } = ctx;
  const isDue = row => row.giveBackDueOn !== null && row.giveBackDueOn <= today;
  const toCount = rows.filter(row => isGrowing(row) || isDue(row));
  const around = toCount.length > 0 ? await surroundingsOfAll(ctx, toCount) : () => ({});

  return rows.map(row => {
    const { givenBack, keptAsLeave, giveBackDueOn, ...request } = row;
    const { schedule, records } = around(row.memberId);
    const halves = isDue(row) ? giveBackHalves(schedule, row, records, today) : [];
    return {
      ...request,
      days: isGrowing(row) ? daysOf(schedule, row, today) : row.days,
      giveBack: halves.length > 0 ? { halves, days: halves.length / 2 } : null,
    };
  });
}

export const presentRequest = async (ctx, row) => (await presentRequests(ctx, [row]))[0];

/** In date order. The caller must already know that these may be seen. */
export async function loadRequests(ctx, ids) {
  if (ids.length === 0) return [];
  const rows = await requestsWhere(ctx, sql`r.id = any(${ids}) order by r.start_date`);
  return presentRequests(ctx, rows);
}

/** The answer to a write. What follows up on a sick record may have changed it again. */
export const presentSaved = async (ctx, row) =>
  presentRequest(ctx, row.kind === 'sick' ? await findRequest(ctx, row.id) : row);
