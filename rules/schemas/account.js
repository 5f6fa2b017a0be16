import * as z from 'zod/mini';
import { email, name, yesOrNo } from './fields.js';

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

export const forgotPasswordSchema = z.object({ email: email() });

export const resetPasswordSchema = z.object({
  token: z.string('Open the link in the e-mail again.'),
  password: newPassword(),
});

export const accountSchema = z.partial(
  z.object({ name: name('Enter your name.'), emailNotices: yesOrNo() }),
);

/** For a change that someone who finds an unlocked phone must not be able to make. */
export const passwordSchema = z.object({ password: password() });

export const changeEmailSchema = z.extend(passwordSchema, { email: email() });

export const changePasswordSchema = z.extend(passwordSchema, { newPassword: newPassword() });
