// What the queue and the past decisions share. Both have rows of (kind, id, member_id), and both
// follow the definitions of access/routing.js.
import { needsRole } from '@awaybook/rules/errors/general';
import { sql, when } from '../db/sql.js';

/** An admin may decide anybody else's item, so a link to one opens whoever it was routed to. */
export function coversEveryone({ member }, { scope, id }) {
  if (member.role === 'admin') return scope === 'everyone' || Boolean(id);
  if (scope === 'everyone') throw needsRole('admin');
  return false;
}

export const itemFilters = ({ kind, id, memberId, teamId }) => sql`
  ${when(kind, sql`and kind = ${kind}`)}
  ${when(id, sql`and id = ${id}`)}
  ${when(memberId, sql`and member_id = ${memberId}`)}
  ${when(teamId, sql`and member_id in (select id from members where team_id = ${teamId})`)}`;

/** The condition that the caller is an admin or the owner's approver, and does not just stand in. */
export const managesOwner = ({ member }) =>
  member.role === 'admin'
    ? sql`true`
    : sql`member_id in (select member_id from approval where approver_id = ${member.id})`;

/** For a row `item`. */
export const ownerColumns = ctx => sql`
  (select name from members where id = item.member_id) as member_name,
  (select name from teams where id = (select team_id from members where id = item.member_id)) as team,
  ${managesOwner(ctx)} as manages`;
