export const CODE_DIGITS = 6;
export const BACKUP_CODE_COUNT = 10;
export const BACKUP_CODE_LENGTH = 10;
export const WRONG_CODES_TO_LOCK = 5;
export const LOCK_MINUTES = 5;
export const CHALLENGE_MINUTES = 10;
