import { pageOf } from '../db/paging.js';
import { sql, when } from '../db/sql.js';
import { coversEveryone, itemFilters, ownerColumns } from './filters.js';
import { presentItems } from './present.js';
import { ROUTE_CARRIES_ITEM, waitingItems } from './waiting.js';

function inQueue(ctx, filters) {
  const { id } = ctx.member;
  const whose = coversEveryone(ctx, filters)
    ? sql`member_id <> ${id}`
    : sql`exists (select from route where route.reviewer_id = ${id} and ${ROUTE_CARRIES_ITEM})`;
  return sql`${whose} ${itemFilters(filters)}`;
}

export const countWaiting = (ctx, filters) =>
  ctx.db.one(sql`
    with ${waitingItems(ctx)} select count(*) from waiting where ${inQueue(ctx, filters)}`);

/** What waits for the caller, the longest first. */
export async function listWaiting(ctx, { cursor, limit, ...filters }) {
  const [since, id, kind] = cursor ?? [];
  const rows = await ctx.db.all(sql`
    with ${waitingItems(ctx)}
    select kind, id, member_id, since as waiting_since, ${ownerColumns(ctx)}
    from (
      select * from waiting
      where ${inQueue(ctx, filters)}
        ${when(cursor, sql`and (since, id, kind) > (${since}, ${id}, ${kind})`)}
      order by since, id, kind limit ${limit + 1}
    ) item
    order by since, id, kind`);
  const { items, nextCursor } = pageOf(rows, limit, row => [row.waitingSince, row.id, row.kind]);
  return { items: await presentItems(ctx, items), nextCursor };
}
