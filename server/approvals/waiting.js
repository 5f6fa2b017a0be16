import { routing, unattendedNote } from '../access/routing.js';
import { raw, sql, unionAll } from '../db/sql.js';
import { IS_WAITING } from '../requests/conditions.js';

/**
 * Queries for all that waits for a decision: (kind, id, member_id, since, confidential, unattended).
 * A sick record can wait twice at once, as a cancellation and as a give-back.
 */
export const waitingQueries = ({ org, today }) => [
  sql`
    select case r.status when 'pending' then 'leave' else 'cancellation' end as kind,
      r.id, r.member_id, r.waiting_since::timestamptz(3) as since,
      r.leave_type_id in (select id from leave_types where org_id = ${org.id} and private)
        as confidential, r.unattended
    from requests r where r.org_id = ${org.id} and ${IS_WAITING}`,
  sql`
    select 'giveBack' as kind, r.id, r.member_id,
      greatest(r.give_back_due_on::timestamp at time zone 'UTC', r.created_at)::timestamptz(3)
        as since, true as confidential, null::boolean as unattended
    from requests r where r.org_id = ${org.id} and r.give_back_due_on <= ${today}`,
  sql`
    select 'week' as kind, w.id, w.member_id, w.waiting_since::timestamptz(3) as since,
      false as confidential, w.unattended
    from weeks w where w.org_id = ${org.id} and w.status = 'submitted'`,
];

/** Definitions to follow `with`: those of access/routing.js, and those queries as `waiting`. */
export const waitingItems = ctx => sql`
  ${routing(ctx)},
  waiting as not materialized (${unionAll(waitingQueries(ctx))})`;

/** A chore: renews the notes that a change to people or teams wiped. They only save time. */
export async function noteUnattended(ctx) {
  const note = unattendedNote(ctx, raw('item.member_id'));
  const renew = (table, waits) =>
    ctx.db.run(sql`
      update ${raw(table)} item set unattended = ${note}
      where id = any(array(
        select id from ${raw(table)} item
        where org_id = ${ctx.org.id} and ${waits} and unattended is null and ${note} is not null
        for no key update skip locked))`);
  await renew('requests', IS_WAITING);
  await renew('weeks', sql`status = 'submitted'`);
}
