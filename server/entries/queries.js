import { addDays } from '@awaybook/rules/dates';
import { sql } from '../db/sql.js';

const RECENT_ENTRIES = 30;

// `changedByName` is set only where the last write was not the owner's.
const ENTRY_COLUMNS = sql`
  e.id, e.member_id, e.week_id, e.date, e.start_time as start, e.end_time as end, e.ends_next_day,
  e.break_minutes, e.minutes, e.clock_change_minutes, e.location, e.note, e.version, e.updated_at,
  (select name from members where id = e.changed_by) as changed_by_name`;

export const entriesOfWeeks = ({ db }, weekIds) =>
  weekIds.length === 0
    ? []
    : db.all(sql`select ${ENTRY_COLUMNS} from entries e where e.week_id = any(${weekIds})`);

/** What a write has to be checked against: the entry itself, its neighbours, a running clock. */
export const entriesAround = ({ db }, { id, memberId, date }) =>
  db.all(sql`
    select ${ENTRY_COLUMNS} from (
      select * from entries where id = ${id} and member_id = ${memberId}
      union select * from entries where member_id = ${memberId} and end_time is null
      union select * from entries
        where member_id = ${memberId} and date between ${addDays(date, -1)} and ${addDays(date, 1)}
    ) e`);

/** The latest entries up to a device's today, and a running clock however old it is. */
export const recentEntries = ({ db, today }, memberId) =>
  db.all(sql`
    select ${ENTRY_COLUMNS} from (
      (select * from entries where member_id = ${memberId} and date <= ${addDays(today, 1)}
        order by date desc limit ${RECENT_ENTRIES})
      union select * from entries where member_id = ${memberId} and end_time is null
    ) e order by e.date, e.start_time`);

export const findEntry = ({ db }, id) =>
  db.one(sql`select ${ENTRY_COLUMNS} from entries e where e.id = ${id}`);

/** Whose the id is, in any organization: { memberId, deleted }, or undefined for a new one. */
export const findClaim = ({ db }, id) =>
  db.one(sql`
    select member_id, false as deleted from entries where id = ${id}
    union all select member_id, true from deleted_entries where id = ${id}`);

/** Gives nothing where someone else has taken the id in the meantime. */
export const writeEntry = ({ db, org, member, now }, entry) =>
  db.one(sql`
    insert into entries as e (id, org_id, member_id, week_id, date, start_time, end_time,
      ends_next_day, break_minutes, minutes, clock_change_minutes, location, note, changed_by,
      updated_at)
    values (${entry.id}, ${org.id}, ${entry.memberId}, ${entry.weekId}, ${entry.date},
      ${entry.start}, ${entry.end}, ${entry.endsNextDay}, ${entry.breakMinutes}, ${entry.minutes},
      ${entry.clockChangeMinutes}, ${entry.location}, ${entry.note},
      nullif(${member.id}::uuid, ${entry.memberId}), ${now})
    on conflict (id) do update set
      (week_id, date, start_time, end_time, ends_next_day, break_minutes, minutes,
        clock_change_minutes, location, note, changed_by, updated_at, version) =
      (excluded.week_id, excluded.date, excluded.start_time, excluded.end_time,
        excluded.ends_next_day, excluded.break_minutes, excluded.minutes,
        excluded.clock_change_minutes, excluded.location, excluded.note, excluded.changed_by,
        excluded.updated_at, e.version + 1)
      where e.member_id = excluded.member_id
    returning ${ENTRY_COLUMNS}`);

export const eraseEntry = ({ db }, id) =>
  db.run(sql`
    with erased as (delete from entries where id = ${id} returning id, member_id)
    insert into deleted_entries (id, member_id) select id, member_id from erased`);

export const retireId = ({ db }, id, memberId) =>
  db.run(sql`
    insert into deleted_entries (id, member_id) values (${id}, ${memberId}) on conflict do nothing`);
