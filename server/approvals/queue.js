import { pageOf } from '../db/paging.js';
import { sql, when } from '../db/sql.js';
import { coversEveryone, itemFilters, ownerColumns } from './filters.js';
import { presentItems } from './present.js';
import { waitingItems } from './waiting.js';

const OF_UNATTENDED = sql`
  unattended is not false
  and coalesce(unattended, exists (select from unattended m where m.id = member_id offset 0))`;

// Written out, so that PostgreSQL leaves the other routes out of its plan.
const ROUTES_TO = {
  approver: sql`via in ('approver', 'deputy', 'onlyAdmin')`,
  admin: sql`via in ('approver', 'deputy', 'admin')`,
};

// Finding the caller's people first keeps the cost to the size of their own queue.
const routedTo = ({ id, role }) => sql`(
  with own_route as materialized (
    select * from route where reviewer_id = ${id} and ${ROUTES_TO[role]})
  select * from waiting
  where member_id = any(array(select member_id from own_route))
    and case when confidential
      then member_id in (select member_id from own_route where confidential)
      else member_id in (select member_id from own_route where ordinary) end)`;

function itemsFor(ctx, filters) {
  const { member } = ctx;
  const everyones = sql`select * from waiting where member_id <> ${member.id}`;
  if (coversEveryone(ctx, filters)) return everyones;
  if (member.role !== 'admin') return routedTo(member);
  // Anyone may be unattended, so these are found from the items and not from the people.
  return sql`
    ${everyones} and ${OF_UNATTENDED}
    union all select * from ${routedTo(member)} routed where not (${OF_UNATTENDED})`;
}

/** Definitions that end in `queue`: the rows of `waiting` that the caller asks for and may see. */
const queueOf = (ctx, filters) => sql`
  ${waitingItems(ctx)},
  queue as (select * from (${itemsFor(ctx, filters)}) item where true ${itemFilters(filters)})`;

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
