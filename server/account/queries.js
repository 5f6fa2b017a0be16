import { currentMember } from '../access/routing.js';
import { sql } from '../db/sql.js';

export const describeAccount = ({ db, user }) =>
  db.one(sql`select id, name, email, email_notices from users where id = ${user.id}`);

/** The admins, other than the caller, who can sign in. */
export const otherAdmins = ({ db, member, today }) =>
  db.all(sql`
    select id, name, email from members m
    where org_id = ${member.orgId} and role = 'admin' and id <> ${member.id}
      and user_id is not null and ${currentMember('m', today)}
    order by lower(name), id`);
