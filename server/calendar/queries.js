import { sql, when } from '../db/sql.js';
import { inScope, IS_APPROVED } from '../requests/conditions.js';
import { membersOfCircle } from '../staffing/circles.js';

/** Those in a team or other circle, or else anyone, with an approved record in the range. */
export function peopleOnCalendar(ctx, { circle, limit, ...range }) {
  const memberIds = circle && sql`array(${membersOfCircle(ctx, circle)})`;
  return ctx.db.all(sql`
    select m.id, m.name from members m
    where m.org_id = ${ctx.org.id} and m.id = any(array(
      select member_id from requests r
      where ${inScope(ctx, { ...range, memberIds })} and ${IS_APPROVED}))
    order by lower(m.name), m.id ${when(limit, sql`limit ${limit}`)}`);
}
