// Who counts as whose colleague.
import { currentMember } from '../access/routing.js';
import { sql } from '../db/sql.js';

// So many people with no team are no longer each other's colleagues.
const CROWD = 200;

const withNoTeam = ({ org }) =>
  sql`from members m where m.org_id = ${org.id} and m.team_id is null`;

const isCrowded = ctx => sql`
  exists (select ${withNoTeam(ctx)} and ${currentMember('m', ctx.today)} offset ${CROWD - 1})`;

/**
 * The id that a member `m` shares with their colleagues: their team's, or else the organization's.
 * In a crowd with no team, those who have the same approver work together.
 */
export const circleOf = ctx => sql`
  coalesce(m.team_id, case when ${isCrowded(ctx)} then m.approver_id end, m.org_id)`;

/** A query for the ids of those in a circle. */
export const membersOfCircle = (ctx, circle) => sql`
  select id from members where team_id = ${circle}
  union all select id ${withNoTeam(ctx)} and approver_id = ${circle}
  union all select id ${withNoTeam(ctx)} and m.org_id = ${circle} and ${circleOf(ctx)} = ${circle}`;

/** The caller's circle, or null where that is no narrower than the organization. */
export async function ownCircle(ctx) {
  const { db, member } = ctx;
  if (member.teamId || !member.approverId) return member.teamId;
  const { circle } = await db.one(sql`
    select nullif(${circleOf(ctx)}, org_id) as circle from members m where id = ${member.id}`);
  return circle;
}
