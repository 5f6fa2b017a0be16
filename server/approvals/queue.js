import { pageOf } from '../db/paging.js';
import { sql, when } from '../db/sql.js';
import { coversEveryone, itemFilters, ownerColumns } from './filters.js';
import { presentItems } from './present.js';
import { waitingItems } from './waiting.js';

/** Definitions that end in `queue`: the rows of `waiting` that the caller asks for and may see. */
function queueOf(ctx, filters) {
  const { id } = ctx.member;
  // Finding the caller's people first keeps the cost to the size of their own queue.
  const routed = sql`
    with own_route as materialized (select * from route where reviewer_id = ${id})
    select * from waiting
    where member_id = any(array(select member_id from own_route))
      and case when confidential
        then member_id in (select member_id from own_route where confidential)
        else member_id in (select member_id from own_route where ordinary) end`;
  const everyones = sql`select * from waiting where member_id <> ${id}`;
  return sql`
    ${waitingItems(ctx)},
    queue as (${coversEveryone(ctx, filters) ? everyones : routed} ${itemFilters(filters)})`;
}

export const countWaiting = (ctx, filters) =>
  ctx.db.one(sql`with ${queueOf(ctx, filters)} select count(*) from queue`);

/** What waits for the caller, the longest first. */
export async function listWaiting(ctx, { cursor, limit, ...filters }) {
  const [since, id, kind] = cursor ?? [];
  const rows = await ctx.db.all(sql`
    with ${queueOf(ctx, filters)}
    select kind, id, member_id, since as waiting_since, ${ownerColumns(ctx)}
    from (
      select * from queue
      ${when(cursor, sql`where (since, id, kind) > (${since}, ${id}, ${kind})`)}
      order by since, id, kind limit ${limit + 1}
    ) item
    order by since, id, kind`);
  const { items, nextCursor } = pageOf(rows, limit, row => [row.waitingSince, row.id, row.kind]);
  return { items: await presentItems(ctx, items), nextCursor };
}
