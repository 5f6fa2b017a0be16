import { commonPassword } from '@awaybook/rules/errors/account';
import { dictionary } from '@zxcvbn-ts/language-common';
import { randomToken } from '../secrets.js';
import { hash, verify } from './slowHash.js';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// The list leaves out what follows a pattern, such as 00000000, 12341234 and 87654321.
const REPEATS = /^(.{1,4})\1+$/s;
const RUNS = ['01234567890', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiop', 'qwertzuiop'].flatMap(
  run => [run, [...run].reverse().join('')],
);

const isCommon = password =>
  COMMON_PASSWORDS.has(password) ||
  REPEATS.test(password) ||
  RUNS.some(run => run.includes(password));

// Checked against for an unknown address, so that its answer takes as long as any other.
const decoyHash = hash(randomToken());

export function hashNewPassword(password, field = 'password') {
  if (isCommon(password.toLowerCase())) throw commonPassword(field);
  return hash(password);
}

export const passwordMatches = async (passwordHash, password) =>
  verify(passwordHash ?? (await decoyHash), password);
