import { wrongPassword } from '@awaybook/rules/errors/account';
import { sql } from '../db/sql.js';
import { passwordMatches } from './passwords.js';

/** Gives nothing where the address has an account already. */
export const insertUser = ({ db, now }, { name, email, passwordHash }) =>
  db.one(sql`
    insert into users (email, name, password_hash, created_at)
    values (${email}, ${name}, ${passwordHash}, ${now})
    on conflict (email) do nothing
    returning id`);

/** Whatever opens an account or changes how it opens holds this lock, and so meets no race. */
export const lockUser = ({ db }, userId) =>
  db.one(sql`select id, email, password_hash from users where id = ${userId} for no key update`);

/** Locks the caller's account, and refuses unless this is its password. */
export async function confirmPassword(ctx, password) {
  const user = await lockUser(ctx, ctx.user.id);
  if (!(await passwordMatches(user?.passwordHash, password))) throw wrongPassword();
}
