import { assignments, sql } from '../db/sql.js';

export const findTwoFactor = ({ db }, userId) =>
  db.one(sql`select * from two_factor where user_id = ${userId}`);

export const updateTwoFactor = ({ db }, userId, changes) =>
  db.run(sql`
    update two_factor set ${assignments({
      enabled: changes.enabled,
      backup_code_hashes: changes.backupCodeHashes,
      last_step: changes.lastStep,
      wrong_codes: changes.wrongCodes,
      locked_until: changes.lockedUntil,
      takes_mailed_codes: changes.takesMailedCodes,
    })}
    where user_id = ${userId}`);

export const deleteTwoFactor = ({ db }, userId) =>
  db.run(sql`delete from two_factor where user_id = ${userId}`);
