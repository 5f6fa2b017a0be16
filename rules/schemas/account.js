import * as z from 'zod/mini';
import { email, name } from './fields.js';

const TOO_LONG = 'Use at most 200 characters.';

export const password = (message = 'Enter your password.') =>
  z.string(message).check(z.minLength(1, message), z.maxLength(200, TOO_LONG));

export const newPassword = (message = 'Use at least 8 characters.') =>
  z.string(message).check(z.minLength(8, message), z.maxLength(200, TOO_LONG));

export const signUpSchema = z.object({
  name: name('Enter your name.'),
  email: email(),
  password: newPassword(),
});

export const signInSchema = z.object({ email: email(), password: password() });
