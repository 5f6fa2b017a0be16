import { json, sql } from '../db/sql.js';

/** Sets allowances from a leave year on: [{ memberId, leaveTypeId, year, days }]. */
export const saveAllowances = ({ db, org }, allowances) =>
  db.run(sql`
    insert into member_allowances (org_id, member_id, leave_type_id, from_year, days)
    select ${org.id}, * from jsonb_to_recordset(${json(allowances)})
      as given ("memberId" uuid, "leaveTypeId" uuid, year smallint, days numeric)
    on conflict (member_id, leave_type_id, from_year) do update set days = excluded.days`);

const ADJUSTMENT_COLUMNS = sql`
  id, member_id, leave_type_id, date, amount, reason, reverses_id, opening, author_id, created_at`;

/**
 * Adds adjustments in the caller's name, and skips those that are there already:
 * [{ id?, memberId, leaveTypeId, date, amount, reason, reversesId?, opening? }].
 */
export const saveAdjustments = ({ db, org, member, now }, adjustments) =>
  db.all(sql`
    insert into adjustments (org_id, ${ADJUSTMENT_COLUMNS})
    select ${org.id}, coalesce(id, gen_random_uuid()), "memberId", "leaveTypeId", date, amount,
      reason, "reversesId", coalesce(opening, false), ${member.id}, ${now}
    from jsonb_to_recordset(${json(adjustments)})
      as given (id uuid, "memberId" uuid, "leaveTypeId" uuid, date date, amount numeric,
        reason text, "reversesId" uuid, opening boolean)
    on conflict do nothing
    returning ${ADJUSTMENT_COLUMNS}`);

export const findAdjustment = ({ db, org }, id) =>
  db.one(sql`
    select ${ADJUSTMENT_COLUMNS} from adjustments where id = ${id} and org_id = ${org.id}`);
