import { raw, sql } from './sql.js';

/** The organization's other row in a table that has this name, whatever its letter case. */
export const namesakeIn = ({ db, org }, table, { id, name }) =>
  db.one(sql`
    select * from ${raw(table)}
    where org_id = ${org.id} and lower(name) = lower(${name}) and id is distinct from ${id}`);
