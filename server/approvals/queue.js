import { pageOf } from '../db/paging.js';
import { sql, unionAll, when } from '../db/sql.js';
import { coversEveryone, itemFilters, ownerColumns } from './filters.js';
import { presentItems } from './present.js';
import { waitingItems, waitingQueries } from './waiting.js';

const OWNER_UNATTENDED = sql`exists (select from unattended m where m.id = member_id offset 0)`;

// Written out, so that PostgreSQL leaves the other routes out of its plan.
const ROUTES_TO = {
  approver: sql`via in ('approver', 'deputy', 'onlyAdmin')`,
  admin: sql`via in ('approver', 'deputy', 'admin')`,
};

// Finding the caller's people first keeps the cost to the size of their own queue.
const routedTo = ({ id, role }) => sql`
  with own_route as materialized (
    select * from route where reviewer_id = ${id} and ${ROUTES_TO[role]})
  select * from waiting
  where member_id = any(array(select member_id from own_route))
    and case when confidential
      then member_id in (select member_id from own_route where confidential)
      else member_id in (select member_id from own_route where ordinary) end`;

function sourcesOfQueue(ctx, filters) {
  const { member } = ctx;
  const others = sql`member_id <> ${member.id}`;
  if (coversEveryone(ctx, filters)) return [sql`select * from waiting where ${others}`];
  if (member.role !== 'admin') return [routedTo(member)];

  // Anyone may be unattended, so these are found from the items and not from the people.
  const notedIn = items => sql`select * from (${items}) item where unattended and ${others}`;
  return [
    ...waitingQueries(ctx).map(notedIn),
    sql`select * from (select * from waiting where unattended is null offset 0) item
      where ${OWNER_UNATTENDED} and ${others}`,
    sql`select * from (${routedTo(member)} offset 0) item
      where not coalesce(unattended, ${OWNER_UNATTENDED})`,
  ];
}

/**
 * Definitions that end in `queue`: the rows of `waiting` that the caller asks for and may see. Each
 * source is cut to the `page`, which lets it stop early in an index.
 */
function queueOf(ctx, filters, page) {
  const narrowed = source =>
    sql`(select * from (${source}) item where true ${itemFilters(filters)} ${when(page, page)})`;
  return sql`
    ${waitingItems(ctx)},
    queue as (${unionAll(sourcesOfQueue(ctx, filters).map(narrowed))})`;
}

export const countWaiting = (ctx, filters) =>
  ctx.db.one(sql`with ${queueOf(ctx, filters)} select count(*) from queue`);

/** What waits for the caller, the longest first. */
export async function listWaiting(ctx, { cursor, limit, ...filters }) {
  const [since, id, kind] = cursor ?? [];
  const page = sql`
    ${when(cursor, sql`and (since, id, kind) > (${since}, ${id}, ${kind})`)}
    order by since, id, kind limit ${limit + 1}`;
  const rows = await ctx.db.all(sql`
    with ${queueOf(ctx, filters, page)}
    select kind, id, member_id, since as waiting_since, ${ownerColumns(ctx)}
    from (select * from queue where true ${page}) item
    order by since, id, kind`);
  const { items, nextCursor } = pageOf(rows, limit, row => [row.waitingSince, row.id, row.kind]);
  return { items: await presentItems(ctx, items), nextCursor };
}
