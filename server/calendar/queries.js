import { raw, sql, when } from '../db/sql.js';
import { inScope, IS_APPROVED } from '../requests/conditions.js';
import { membersOfCircle } from '../staffing/circles.js';

// With this many records, going through the people by name soon fills a limit.
const MANY_RECORDS = 200;

/**
 * Those in a team or other circle, or else anyone, with an approved record in the range, by name and
 * as far as a `limit`.
 */
export function peopleOnCalendar(ctx, { circle, limit, ...range }) {
  const ownersAmong = memberIds => sql`
    select member_id from requests r
    where ${inScope(ctx, { ...range, memberIds })} and ${IS_APPROVED}`;
  const peopleWhere = condition => sql`(
    select m.id, m.name from members m where m.org_id = ${ctx.org.id} and ${condition}
    order by lower(m.name), m.id ${when(limit, sql`limit ${limit}`)})`;

  if (circle || !limit) {
    const owners = ownersAmong(circle && sql`array(${membersOfCircle(ctx, circle)})`);
    return ctx.db.all(peopleWhere(sql`m.id = any(array(${owners}))`));
  }
  const areFew = sql`(select count(*) from found) < ${MANY_RECORDS}`;
  const isOwner = sql`exists (${ownersAmong(raw('array[m.id]'))} offset 0)`;
  return ctx.db.all(sql`
    with found as (${ownersAmong()} limit ${MANY_RECORDS})
    ${peopleWhere(sql`${areFew} and m.id = any(array(select member_id from found))`)}
    union all ${peopleWhere(sql`not ${areFew} and ${isOwner}`)}`);
}
