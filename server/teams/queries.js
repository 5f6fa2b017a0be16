import { notFound } from '@awaybook/rules/errors/general';
import { currentMember } from '../access/routing.js';
import { sql, when } from '../db/sql.js';

/** `leadApproves` is false while the lead has left or lacks the role. */
export const listTeams = ({ db, org, today }, { id, withSizes } = {}) => {
  const size = sql`, (select count(*) from members m
    where m.team_id = t.id and ${currentMember('m', today)}) as size`;
  return db.all(sql`
    select t.id, t.org_id, t.name, t.lead_id, l.name as lead_name, t.min_present,
      coalesce(l.role <> 'employee' and ${currentMember('l', today)}, false) as lead_approves
      ${when(withSizes, size)}
    from teams t
    left join lateral (select * from members where id = t.lead_id limit 1) l on true
    where t.org_id = ${org.id} ${when(id, sql`and t.id = ${id}`)}
    order by lower(t.name)`);
};

export async function findTeam(ctx, id) {
  const [team] = await listTeams(ctx, { id, withSizes: true });
  if (!team) throw notFound('team');
  return team;
}
