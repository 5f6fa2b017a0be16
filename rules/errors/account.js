import { brokenRule } from './general.js';
import { Refusal } from './Refusal.js';

export const wrongSignIn = () =>
  new Refusal(401, 'wrong_sign_in', 'That e-mail address and password do not match. Check both.');

export const emailTaken = () =>
  brokenRule(
    'email_taken',
    'This address has an account already. Sign in, or use another.',
    'email',
  );

export const commonPassword = field =>
  brokenRule('common_password', 'This password is too common. Try three unrelated words.', field);

export const wrongPassword = () =>
  brokenRule('wrong_password', 'That is not your password. Try again.', 'password');

export const emailOfColleague = () =>
  brokenRule(
    'email_taken',
    'Someone else in your organization has this address. Use another.',
    'email',
  );

export const resetLinkExpired = () =>
  brokenRule('reset_link_expired', 'This link has expired or has been used. Ask for a new one.');

export const lastAdminStays = () =>
  brokenRule(
    'last_admin',
    'Your organization would be left with no admin. Make someone else an admin first.',
  );
