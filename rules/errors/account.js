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
