// E-mails about an account's safety. They go out even to someone who has turned notices off.
import { CHALLENGE_MINUTES } from '@awaybook/rules/twoFactor';
import { linkTo, queueMail } from '../mail/queue.js';

// Behind thousands of invitations, a code would expire in the queue.
const mail = (ctx, to, subject, ...paragraphs) =>
  queueMail(ctx, [{ to, subject, text: paragraphs.join('\n\n') }], { urgent: true });

export const mailResetLink = (ctx, to, token) =>
  mail(
    ctx,
    to,
    'Choose a new Awaybook password',
    'Open this link to choose a new password. It works once, within the next hour.',
    linkTo(ctx, `/reset-password?token=${token}`),
    'If you did not ask for it, ignore this e-mail. Your password stays as it is.',
  );

export const mailPasswordChanged = (ctx, to) =>
  mail(
    ctx,
    to,
    'Your Awaybook password was changed',
    'Your password was changed, and your other devices were signed out.',
    'If that was not you, choose a new password now:',
    linkTo(ctx, '/forgot-password'),
  );

export const mailAddressChanged = (ctx, to, newAddress) =>
  mail(
    ctx,
    to,
    'Your Awaybook e-mail address was changed',
    `Your account now signs in with ${newAddress}.`,
    'If that was not you, tell an admin of your organization at once.',
  );

export const mailSignInCode = (ctx, to, code) =>
  mail(
    ctx,
    to,
    'Your Awaybook sign-in code',
    `Your sign-in code is ${code}`,
    `It works once, within the next ${CHALLENGE_MINUTES} minutes.`,
    'If you are not signing in, someone else knows your password. Change it now.',
  );

export const mailTwoFactorOff = (ctx, to, adminName) =>
  mail(
    ctx,
    to,
    'Two-factor sign-in was turned off',
    `${adminName ?? 'You'} turned off two-factor sign-in for your Awaybook account. ` +
      'Your password alone now signs you in.',
    'You can turn it on again here:',
    linkTo(ctx, '/security'),
  );
