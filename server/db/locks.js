import { sql } from './sql.js';

/**
 * Every write holds its organization's lock, shared. A write that reaches beyond one member (a
 * holiday, a role, a policy) holds it alone, and so needs no row locks and meets no race.
 */
export const lockOrganization = (db, orgId, { exclusive }) =>
  db.run(
    exclusive
      ? sql`select pg_advisory_xact_lock(hashtextextended(${orgId}, 0))`
      : sql`select pg_advisory_xact_lock_shared(hashtextextended(${orgId}, 0))`,
  );
