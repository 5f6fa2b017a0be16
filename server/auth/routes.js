import {
  forgotPasswordSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '@awaybook/rules/schemas/account';
import { challengeSchema, secondFactorSchema } from '@awaybook/rules/schemas/twoFactor';
import { route } from '../http/route.js';
import { finishSignIn, mailCode } from '../twoFactor/challenges.js';
import { signIn, signUp } from './actions.js';
import {
  CODE_LIMITS,
  MAILED_CODE_LIMITS,
  RESET_LIMITS,
  RESET_LINK_LIMITS,
  SIGN_IN_LIMITS,
  SIGN_UP_LIMITS,
} from './limits.js';
import { resetPassword, sendResetLink } from './passwordReset.js';
import { endSession } from './sessions.js';

// These open their own transactions: after a password's slow hash, or to keep a wrong code's count.
const opensSession = { caller: 'anyone', transaction: false, session: 'starts' };

export const routes = [
  route('POST /auth/sign-up', {
    ...opensSession,
    summary: 'Create an account',
    body: signUpSchema,
    limits: SIGN_UP_LIMITS,
    status: 201,
    handle: (ctx, { body }) => signUp(ctx, body),
  }),
  route('POST /auth/sign-in', {
    ...opensSession,
    summary: 'Sign in, or get a challenge where two-factor is on',
    body: signInSchema,
    limits: SIGN_IN_LIMITS,
    handle: (ctx, { body }) => signIn(ctx, body),
  }),
  route('POST /auth/2fa', {
    ...opensSession,
    summary: 'Finish signing in with an authenticator, backup or mailed code',
    body: secondFactorSchema,
    limits: CODE_LIMITS,
    handle: (ctx, { body }) => finishSignIn(ctx, body),
  }),
  route('POST /auth/2fa/email', {
    summary: 'Mail a code for this sign-in',
    caller: 'anyone',
    body: challengeSchema,
    limits: MAILED_CODE_LIMITS,
    handle: (ctx, { body }) => mailCode(ctx, body),
  }),
  route('POST /auth/forgot-password', {
    summary: 'Mail a link for choosing a new password, if the address has an account',
    caller: 'anyone',
    body: forgotPasswordSchema,
    limits: RESET_LINK_LIMITS,
    handle: (ctx, { body }) => sendResetLink(ctx, body),
  }),
  route('POST /auth/reset-password', {
    summary: 'Choose a new password with a mailed link, which signs every device out',
    caller: 'anyone',
    body: resetPasswordSchema,
    limits: RESET_LIMITS,
    handle: (ctx, { body }) => resetPassword(ctx, body),
  }),
  route('POST /auth/sign-out', {
    summary: 'Sign this device out',
    caller: 'user',
    session: 'ends',
    handle: endSession,
  }),
];
