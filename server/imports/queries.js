import { distinct, groupBy } from '@awaybook/rules/lists';
import { MEMBER_COLUMNS } from '../access/caller.js';
import { sql } from '../db/sql.js';
import { followedCalendar } from '../members/queries.js';

export const everyMember = ({ db, org }) =>
  db.all(sql`
    select ${MEMBER_COLUMNS}, ${followedCalendar(org)} as holiday_calendar_id
    from members m where m.org_id = ${org.id}`);

/**
 * Map(name as written → { id, name }), with no id for a new team. Spellings that differ only in
 * letter case, accents or a full stop are one team: an existing one, else the first written.
 */
export async function teamsCalled({ db, org }, names) {
  const rows = await db.all(sql`
    select id, name, rtrim(plain_text(normalize(name, nfkc)), '.') as key from (
      select id, name, 0 as place from teams where org_id = ${org.id}
      union all
      select null, * from unnest(${distinct(names)}::text[]) with ordinality) as spelling
    order by place`);
  const alike = groupBy(rows, row => row.key);
  const teamOf = ({ name, key }) =>
    alike.get(key).find(row => row.id && row.name === name) ?? alike.get(key)[0];
  return new Map(rows.map(row => [row.name, teamOf(row)]));
}

const byMember = rows => groupBy(rows, row => row.memberId);

export const allowancesOf = async ({ db }, memberIds) =>
  byMember(
    await db.all(sql`
      select member_id, leave_type_id, from_year, days from member_allowances
      where member_id = any(${memberIds}) order by from_year`),
  );

export const openingsOf = async ({ db }, memberIds) =>
  byMember(
    await db.all(sql`
      select member_id, leave_type_id from adjustments
      where member_id = any(${memberIds}) and opening`),
  );

const MANY_ADDED = 200;

/** Until autovacuum came by, queries would go on being planned for the few people of before. */
export async function refreshStatistics({ db }, added) {
  if (added >= MANY_ADDED) await db.run(sql`analyze (skip_locked) members, teams`);
}
