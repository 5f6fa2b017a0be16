// The limits for one network address leave room for a whole office behind it.
const fromNetwork = (name, points) => ({ name, points, minutes: 10, by: ctx => ctx.ip });
const byEmail = (_ctx, { body }) => body.email;

export const SIGN_UP_LIMITS = [fromNetwork('sign-up', 500)];

// The tight limit is for one network address, so that a stranger there cannot lock the owner out.
export const SIGN_IN_LIMITS = [
  fromNetwork('sign-in', 1000),
  {
    name: 'wrong-sign-in',
    points: 20,
    minutes: 10,
    failuresOnly: true,
    by: (ctx, { body }) => `${ctx.ip} ${body.email}`,
  },
  { name: 'sign-in-to', points: 100, minutes: 10, failuresOnly: true, by: byEmail },
];

export const CODE_LIMITS = [fromNetwork('code', 1000)];

export const MAILED_CODE_LIMITS = [
  fromNetwork('mailed-code', 500),
  { name: 'mailed-code-for', points: 5, minutes: 10, by: (_ctx, { body }) => body.challenge },
];

export const RESET_LINK_LIMITS = [
  fromNetwork('reset-link', 200),
  { name: 'reset-link-to', points: 5, minutes: 60, by: byEmail },
];

export const RESET_LIMITS = [fromNetwork('reset', 200)];

/** Shared by every route on which someone signed in proves themselves again. */
export const PROOF_LIMITS = [
  { name: 'proof', points: 10, minutes: 10, failuresOnly: true, by: ctx => ctx.user.id },
];
