import { needsRole, noOrganization, notSignedIn } from '@awaybook/rules/errors/general';
import { hasRole, isCurrent } from '@awaybook/rules/roles';
import { dateIn } from '../clock.js';
import { sql } from '../db/sql.js';
import { digest } from '../secrets.js';

/** A member `m`, as every action receives one. */
export const MEMBER_COLUMNS = sql`
  m.id, m.org_id, m.user_id, m.name, m.email, m.role, m.approver_id, m.team_id,
  m.start_date, m.end_date, m.added_on, m.active`;

/**
 * Who a token belongs to: { session, user, member, org, today }. Those that do not apply are
 * null, so someone who has left is a user with no organization.
 */
export async function identify(db, token, now) {
  const nobody = { session: null, user: null, member: null, org: null };
  const tokenHash = token && digest(token);
  const row =
    token &&
    (await db.one(sql`
      select s.expires_at, ${MEMBER_COLUMNS},
        json_build_object('id', u.id, 'name', u.name, 'email', u.email) as user,
        json_build_object('id', o.id, 'name', o.name, 'timeZone', o.time_zone,
          'leaveYearStartMonth', o.leave_year_start_month, 'timeBankFrom', o.time_bank_from,
          'defaultCalendarId', o.default_calendar_id) as org
      from sessions s
      join users u on u.id = s.user_id
      left join members m on m.user_id = u.id
      left join organizations o on o.id = m.org_id
      where s.token_hash = ${tokenHash} and s.expires_at > ${now}`));
  const today = dateIn(row?.org?.timeZone ?? 'UTC', now);
  if (!row) return { ...nobody, today };

  const { expiresAt, user, org, ...member } = row;
  const membership = member.id && isCurrent(member, today) && { member, org };
  return { ...nobody, ...membership, session: { tokenHash, expiresAt }, user, today };
}

/** `needed` is anyone, user, member, approver or admin. */
export function assertCaller({ user, member }, needed) {
  if (needed === 'anyone') return;
  if (!user) throw notSignedIn();
  if (needed === 'user') return;
  if (!member) throw noOrganization();
  if (needed !== 'member' && !hasRole(member, needed)) throw needsRole(needed);
}
