import { raw, sql, when } from '../db/sql.js';
import { inScope, IS_APPROVED } from '../requests/conditions.js';
import { membersOfCircle } from '../staffing/circles.js';

// With this many records, going through the people by name soon fills a limit.
const MANY_RECORDS = 200;

/** A query for the owners of the approved records that meet a condition, by name. */
function ownersWhere(ctx, { circle, limit, ...range }, recordCondition) {
  const ownersAmong = memberIds => sql`
    select member_id from requests r
    where ${inScope(ctx, { ...range, memberIds })} and ${IS_APPROVED} and ${recordCondition}`;
  const peopleWhere = condition => sql`(
    select m.id, m.name from members m where m.org_id = ${ctx.org.id} and ${condition}
    order by lower(m.name), m.id ${when(limit, sql`limit ${limit}`)})`;

  if (circle || !limit) {
    const owners = ownersAmong(circle && sql`array(${membersOfCircle(ctx, circle)})`);
    return peopleWhere(sql`m.id = any(array(${owners}))`);
  }
  const areFew = sql`(select count(*) from found) < ${MANY_RECORDS}`;
  const isOwner = sql`exists (${ownersAmong(raw('array[m.id]'))} offset 0)`;
  return sql`(
    with found as (${ownersAmong()} limit ${MANY_RECORDS})
    ${peopleWhere(sql`${areFew} and m.id = any(array(select member_id from found))`)}
    union all ${peopleWhere(sql`not ${areFew} and ${isOwner}`)})`;
}

/**
 * Those in a team or other circle, or else anyone, with an approved record in the range, by name. A
 * `limit` is filled with the absent first, and counts twice someone who also has a home day.
 */
export function peopleOnCalendar(ctx, filters) {
  const owners = condition => ownersWhere(ctx, filters, condition);
  if (!filters.limit) return ctx.db.all(owners(sql`true`));

  const showsAsHome = sql`r.leave_type_id = any(array(
    select id from leave_types where org_id = ${ctx.org.id} and kind = 'wfh' and not private))`;
  const [absent, atHome] = [sql`not ${showsAsHome}`, showsAsHome].map(owners);
  return ctx.db.all(sql`
    select * from (${absent} union all ${atHome} limit ${filters.limit}) chosen
    order by lower(name), id`);
}
