import { formatCount } from '../format.js';
import { brokenRule } from './general.js';

export const wrongCode = triesLeft =>
  brokenRule(
    'wrong_code',
    `That code is wrong or has been used. You have ${formatCount(triesLeft, 'try', 'tries')} left.`,
    'code',
  );

export const wrongFirstCode = () =>
  brokenRule('wrong_code', 'That code is wrong. Enter the one that the app shows now.', 'code');

export const challengeExpired = () =>
  brokenRule('challenge_expired', 'This sign-in has expired. Enter your password again.');

export const noMailedCodes = () =>
  brokenRule(
    'no_mailed_codes',
    'Your password was reset by e-mail, so this time use your authenticator app or a backup code.',
  );

export const twoFactorAlreadyOn = () =>
  brokenRule('two_factor_on', 'Two-factor sign-in is on already.');

export const twoFactorOff = () => brokenRule('two_factor_off', 'Two-factor sign-in is off.');
