import { commonPassword } from '@awaybook/rules/errors/account';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { randomToken } from '../secrets.js';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// Checked against for an unknown address, so that its answer takes as long as any other.
const decoyHash = hash(randomToken());

/** Argon2id, the library's default. */
export function hashNewPassword(password, field = 'password') {
  if (COMMON_PASSWORDS.has(password.toLowerCase())) throw commonPassword(field);
  return hash(password);
}

export const passwordMatches = async (passwordHash, password) =>
  verify(passwordHash ?? (await decoyHash), password);
