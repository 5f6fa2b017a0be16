import { signInSchema, signUpSchema } from '@awaybook/rules/schemas/account';
import { route } from '../http/route.js';
import { signIn, signUp } from './actions.js';
import { endSession } from './sessions.js';

// Hashing is slow, so these hold no transaction while they do it.
const opensSession = { caller: 'anyone', transaction: false, session: 'starts' };

export const routes = [
  route('POST /auth/sign-up', {
    ...opensSession,
    summary: 'Create an account',
    body: signUpSchema,
    limits: [{ name: 'sign-up', points: 500, minutes: 10, by: ctx => ctx.ip }],
    status: 201,
    handle: (ctx, { body }) => signUp(ctx, body),
  }),
  route('POST /auth/sign-in', {
    ...opensSession,
    summary: 'Sign in',
    body: signInSchema,
    limits: [{ name: 'sign-in', points: 1000, minutes: 10, by: ctx => ctx.ip }],
    handle: (ctx, { body }) => signIn(ctx, body),
  }),
  route('POST /auth/sign-out', {
    summary: 'Sign this device out',
    caller: 'user',
    session: 'ends',
    handle: endSession,
  }),
];
