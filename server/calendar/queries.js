import { APPROVED_STATUSES } from '@awaybook/rules/coverage';
import { sql } from '../db/sql.js';

/** Those in the team, or else in the organization, with an approved record in the range. */
export function peopleOnCalendar({ db, org }, { from, to, teamId }) {
  const shown = sql`reach >= ${from} and start_date <= ${to} and status = any(${APPROVED_STATUSES})`;
  const inTeam = sql`m.team_id = ${teamId}
    and exists (select from requests where member_id = m.id and ${shown} offset 0)`;
  const anyone = sql`m.id in (select member_id from requests where org_id = ${org.id} and ${shown})`;
  return db.all(sql`
    select m.id, m.name from members m
    where m.org_id = ${org.id} and ${teamId ? inTeam : anyone}
    order by lower(m.name), m.id`);
}
