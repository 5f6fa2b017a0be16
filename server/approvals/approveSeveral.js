import { isoWeekOf } from '@awaybook/rules/dates';
import { notFound } from '@awaybook/rules/errors/general';
import { Refusal } from '@awaybook/rules/errors/Refusal';
import { indexById } from '@awaybook/rules/lists';
import { sql } from '../db/sql.js';
import { approveRequest } from '../requests/decisions.js';
import { decideGiveBack } from '../requests/sickness.js';
import { approveWeek } from '../weeks/actions.js';

const approveAs =
  expectedStatus =>
  (ctx, { id, version }) =>
    approveRequest(ctx, id, { expectedStatus, expectedVersion: version });

const APPROVE = {
  leave: approveAs('pending'),
  cancellation: approveAs('cancel_requested'),
  giveBack: (ctx, { id, halves }) => decideGiveBack(ctx, id, { accept: true, halves }),
  week(ctx, { version }, week) {
    if (!week) throw notFound('week');
    return approveWeek(ctx, isoWeekOf(week.monday), { memberId: week.memberId, version });
  },
};

/** All at the start and in one order, so that two reviewers at once cannot deadlock. */
const lockOwners = ({ db, org }, ids) =>
  db.run(sql`
    select from members
    where org_id = ${org.id} and id in (
      select member_id from requests where id = any(${ids})
      union select member_id from weeks where id = any(${ids}))
    order by id for no key update`);

/** Undoes a refused action and gives its error, so that the others still count. */
async function attempt({ db }, action) {
  await db.run(sql`savepoint attempt`);
  try {
    await action();
    await db.run(sql`release attempt`);
    return { approved: true, error: null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await db.run(sql`rollback to attempt`);
    const { status, code, message } = error;
    return { approved: false, error: { status, code, message } };
  }
}

/** Approves each item by itself, and gives the results in the same order. */
export async function approveSeveral(ctx, items) {
  const ids = items.map(item => item.id);
  await lockOwners(ctx, ids);
  const weeks = indexById(
    await ctx.db.all(sql`
      select id, member_id, monday from weeks where id = any(${ids}) and org_id = ${ctx.org.id}`),
  );

  const results = [];
  for (const item of items) {
    const { kind, id } = item;
    const outcome = await attempt(ctx, () => APPROVE[kind](ctx, item, weeks.get(id)));
    results.push({ kind, id, ...outcome });
  }
  return { results };
}
