import * as z from 'zod/mini';
import { text } from './fields.js';

// Apps show codes in groups, and people copy them with the gaps.
const code = message =>
  text(message, 40).check(
    z.overwrite(value => value.replace(/[\s-]/g, '').toUpperCase()),
    z.minLength(1, message),
  );

export const challengeSchema = z.object({
  challenge: z.string('Sign in with your password first.'),
});

export const secondFactorSchema = z.extend(challengeSchema, { code: code('Enter a code.') });

export const confirmTwoFactorSchema = z.object({
  code: code('Enter the 6-digit code that the app shows.'),
});
