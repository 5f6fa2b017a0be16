import * as z from 'zod/mini';
import { code } from './fields.js';

export const challengeSchema = z.object({
  challenge: z.string('Sign in with your password first.'),
});

export const secondFactorSchema = z.extend(challengeSchema, { code: code('Enter a code.') });

export const confirmTwoFactorSchema = z.object({
  code: code('Enter the 6-digit code that the app shows.'),
});
