import { sql } from '../db/sql.js';

/** Those who have left or have no login count too: their records are an employer's to keep. */
export async function isSoleMember({ db }, { id, orgId }) {
  return !(await db.one(sql`select from members where org_id = ${orgId} and id <> ${id} limit 1`));
}

/** Deletes an organization and all of its records. The caller holds its lock alone. */
export const deleteOrganization = ({ db }, orgId) =>
  db.run(sql`delete from organizations where id = ${orgId}`);
