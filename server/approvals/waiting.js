import { routing } from '../access/routing.js';
import { sql } from '../db/sql.js';
import { IS_WAITING } from '../requests/conditions.js';

/**
 * Definitions to follow `with`: those of access/routing.js, and all that waits for a decision.
 *
 *   waiting (kind, id, member_id, since, confidential)
 *
 * A sick record can wait twice at once, as a cancellation and as a give-back.
 */
export const waitingItems = ctx => sql`
  ${routing(ctx)},
  waiting as not materialized (
    select case r.status when 'pending' then 'leave' else 'cancellation' end as kind,
      r.id, r.member_id, r.waiting_since::timestamptz(3) as since,
      r.leave_type_id in (select id from leave_types where org_id = ${ctx.org.id} and private)
        as confidential
    from requests r
    where r.org_id = ${ctx.org.id} and ${IS_WAITING}
    union all
    select 'giveBack', r.id, r.member_id,
      greatest(r.give_back_due_on::timestamp at time zone 'UTC', r.created_at)::timestamptz(3), true
    from requests r
    where r.org_id = ${ctx.org.id} and r.give_back_due_on <= ${ctx.today}
    union all
    select 'week', w.id, w.member_id, w.waiting_since::timestamptz(3), false
    from weeks w
    where w.org_id = ${ctx.org.id} and w.status = 'submitted'
  )`;
