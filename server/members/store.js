import { MEMBER_COLUMNS } from '../access/caller.js';
import { json, sql } from '../db/sql.js';
import { followedCalendar } from './queries.js';

export const loadMembers = ({ db, org }, ids) =>
  db.all(sql`
    select ${MEMBER_COLUMNS}, m.deactivated_on, m.gaps,
      ${followedCalendar(org)} as holiday_calendar_id
    from members m where m.org_id = ${org.id} and m.id = any(${ids})`);

export const storeMembers = ({ db, org, today }, members) =>
  db.run(sql`
    insert into members as m (id, org_id, name, email, role, approver_id, team_id,
      start_date, end_date, gaps, added_on, deactivated_on)
    select id, ${org.id}, name, email, role, "approverId", "teamId",
      "startDate", "endDate", gaps, ${today}, case when not active then ${today}::date end
    from jsonb_to_recordset(${json(members)}) as given (id uuid, name text, email text, role text,
      "approverId" uuid, "teamId" uuid, "startDate" date, "endDate" date, gaps jsonb, active boolean)
    on conflict (id) do update set
      name = excluded.name, email = excluded.email, role = excluded.role,
      approver_id = excluded.approver_id, team_id = excluded.team_id,
      start_date = excluded.start_date, end_date = excluded.end_date, gaps = excluded.gaps,
      deactivated_on = case when excluded.deactivated_on is not null
        then coalesce(m.deactivated_on, excluded.deactivated_on) end`);

/** Takes [{ memberId, from, calendarId }]. */
export async function storeCalendarMoves({ db, org }, moves) {
  if (moves.length === 0) return;
  await db.run(sql`
    insert into calendar_moves (org_id, member_id, from_date, calendar_id)
    select ${org.id}, * from jsonb_to_recordset(${json(moves)})
      as move ("memberId" uuid, "from" date, "calendarId" uuid)
    on conflict (member_id, from_date) do update set calendar_id = excluded.calendar_id`);
}
