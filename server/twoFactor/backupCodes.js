import { BACKUP_CODE_COUNT, BACKUP_CODE_LENGTH } from '@awaybook/rules/twoFactor';
import { hash, verify } from '../auth/slowHash.js';
import { randomCode } from '../secrets.js';

// Codes this short need a slow, salted hash.

export async function newBackupCodes() {
  const backupCodes = Array.from({ length: BACKUP_CODE_COUNT }, () =>
    randomCode(BACKUP_CODE_LENGTH),
  );
  return { backupCodes, backupCodeHashes: await Promise.all(backupCodes.map(hash)) };
}

/** The hashes that are left once this code is spent, or null if it is none of them. */
export async function hashesWithout(hashes, code) {
  if (code.length !== BACKUP_CODE_LENGTH) return null;
  for (const candidate of hashes) {
    if (await verify(candidate, code)) return hashes.filter(other => other !== candidate);
  }
  return null;
}
