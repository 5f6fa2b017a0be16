import { isApproved, lastDateOf } from '@awaybook/rules/coverage';
import { routing } from '../access/routing.js';
import { sql, when } from '../db/sql.js';
import { loadRecords } from '../schedules/records.js';

/** A row `d` of deputies, as the API gives it. */
export const DEPUTY_COLUMNS = sql`
  d.id, d.member_id, d.deputy_id, d.start_date, d.end_date,
  (select name from members where id = d.member_id) as member_name,
  (select name from members where id = d.deputy_id) as deputy_name`;

/** Present and coming deputies: all of them for an admin, else those that involve the caller. */
export const listDeputies = ({ db, org, member, today }) =>
  db.all(sql`
    select ${DEPUTY_COLUMNS} from deputies d
    where d.org_id = ${org.id} and d.end_date >= ${today}
      ${when(member.role !== 'admin', sql`and ${member.id} in (d.member_id, d.deputy_id)`)}
    order by d.start_date, d.end_date, d.id`);

export const findDeputy = ({ db, org }, id) =>
  db.one(sql`select ${DEPUTY_COLUMNS} from deputies d where d.id = ${id} and d.org_id = ${org.id}`);

/** Those who can decide, by name, and whether they are themselves away on any of the dates. */
export async function listCandidates(ctx, { startDate: from, endDate: to }) {
  const candidates = await ctx.db.all(sql`
    with ${routing(ctx)}
    select m.id, m.name, (select name from teams where id = m.team_id) as team
    from reviewer r join members m using (id)
    where r.user_id is not null order by lower(m.name), m.id`);
  const memberIds = candidates.map(candidate => candidate.id);
  const records = from && to ? await loadRecords(ctx, { memberIds, from, to }) : new Map();

  const keepsAway = record =>
    record.kind !== 'wfh' && isApproved(record) && lastDateOf(record, ctx.today) >= from;
  return candidates.map(each => ({
    ...each,
    away: records.get(each.id)?.some(keepsAway) ?? false,
  }));
}
