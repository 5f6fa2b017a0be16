import { sql } from '../db/sql.js';
import { IS_APPROVED, touches } from '../requests/conditions.js';

/** Those in the team, or else in the organization, with an approved record in the range. */
export function peopleOnCalendar({ db, org }, { from, to, teamId }) {
  const shown = sql`${touches({ from, to })} and ${IS_APPROVED}`;
  const inTeam = sql`m.team_id = ${teamId}
    and exists (select from requests r where member_id = m.id and ${shown} offset 0)`;
  const anyone = sql`m.id in (select member_id from requests r where org_id = ${org.id} and ${shown})`;
  return db.all(sql`
    select m.id, m.name from members m
    where m.org_id = ${org.id} and ${teamId ? inTeam : anyone}
    order by lower(m.name), m.id`);
}
