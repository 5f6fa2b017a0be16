import { notFound } from '@awaybook/rules/errors/general';
import { isCurrent, ROLES } from '@awaybook/rules/roles';
import { MEMBER_COLUMNS } from '../access/caller.js';
import { currentMember, managedMemberIds, routing } from '../access/routing.js';
import { pageOf } from '../db/paging.js';
import { sql, when } from '../db/sql.js';
import { nameHas, pageByName } from './byName.js';

/** The id of the holiday calendar that a member `m` follows now. */
export const followedCalendar = org => sql`
  coalesce((select calendar_id from calendar_moves
    where member_id = m.id order by from_date desc limit 1), ${org.defaultCalendarId})`;

/** Reads in full the members `m` that `choice` picks; it may order and limit them. */
const readMembers = (ctx, choice) =>
  ctx.db.all(sql`
    with ${routing(ctx)}
    select ${MEMBER_COLUMNS}, m.deactivated_on, m.joined_on, lower(m.name) as sort_name,
      (select name from teams where id = m.team_id) as team,
      (select name from members where id = m.approver_id) as approver_name,
      routed.approver_id as approved_by_id,
      (select name from members where id = routed.approver_id) as approved_by,
      m.holiday_calendar_id,
      (select name from holiday_calendars where id = m.holiday_calendar_id) as holiday_calendar,
      case when m.user_id is not null then 'yes' else coalesce(
        (select case when expires_at > ${ctx.now} then 'invited' else 'expired' end
          from invites where org_id = m.org_id and email = m.email), 'no') end as login
    from (
      select m.*, ${followedCalendar(ctx.org)} as holiday_calendar_id
      from members m where m.org_id = ${ctx.org.id} ${choice}) m
    left join lateral (select approver_id from approval where member_id = m.id limit 1) routed on true
    order by sort_name, m.id`);

/** Colleagues see who someone is. The rest is for them, their approver and the admins. */
function present({ member: caller, today }, { sortName, approvedById, ...member }) {
  const { id, orgId, name, role, teamId, team, active } = member;
  const seesAll = caller.role === 'admin' || [id, approvedById].includes(caller.id);
  return {
    ...(seesAll ? member : { id, orgId, name, role, teamId, team, active }),
    current: isCurrent(member, today),
  };
}

export async function presentMember(ctx, memberId) {
  const [member] = await readMembers(ctx, sql`and m.id = ${memberId}`);
  if (!member) throw notFound('person');
  return present(ctx, member);
}

export async function listMembers(ctx, { search, teamId, role, status, scope, cursor, limit }) {
  const isAdmin = ctx.member.role === 'admin';
  const current = currentMember('m', ctx.today);
  const managed = sql`m.id in ${managedMemberIds(ctx)}`;
  const visible = scope === 'reviewed' ? managed : sql`(${current} or ${managed})`;
  // Only an admin searches addresses, or a colleague could spell one out letter by letter.
  const orAddress = when(isAdmin, sql`or strpos(m.email, lower(${search})) > 0`);
  const roles = ROLES.slice(ROLES.indexOf(role));

  const rows = await readMembers(
    ctx,
    sql`
      ${when(!isAdmin, sql`and ${visible}`)}
      ${when(status, status === 'left' ? sql`and not ${current}` : sql`and ${current}`)}
      ${when(teamId, sql`and m.team_id = ${teamId}`)}
      ${when(role && role !== 'employee', sql`and m.role <> 'employee' and m.role = any(${roles})`)}
      ${when(search, search && sql`and (${nameHas(search)} ${orAddress})`)}
      ${pageByName({ cursor, limit })}`,
  );
  const { items, nextCursor } = pageOf(rows, limit, row => [row.sortName, row.id]);
  return { items: items.map(member => present(ctx, member)), nextCursor };
}
