import { sql } from '../db/sql.js';

/** The organization's types in their order, archived ones too, without their policies. */
export const leaveTypesOf = ({ db, org }) =>
  db.all(sql`
    select id, org_id, name, color, kind, requires_approval, deducts_balance, private, source, archived
    from leave_types where org_id = ${org.id} order by position`);
