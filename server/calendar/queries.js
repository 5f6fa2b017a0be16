import { sql } from '../db/sql.js';
import { IS_APPROVED, touches } from '../requests/conditions.js';
import { membersOfCircle } from '../staffing/circles.js';

/** Those in a team or other circle, or else anyone, with an approved record in the range. */
export function peopleOnCalendar({ db, org }, { from, to, circle }) {
  const shown = sql`${touches({ from, to })} and ${IS_APPROVED}`;
  const inCircle = sql`m.id = any(array(${membersOfCircle(org, circle)}))
    and exists (select from requests r where member_id = m.id and ${shown} offset 0)`;
  const anyone = sql`m.id in (select member_id from requests r where org_id = ${org.id} and ${shown})`;
  return db.all(sql`
    select m.id, m.name from members m
    where m.org_id = ${org.id} and ${circle ? inCircle : anyone}
    order by lower(m.name), m.id`);
}
