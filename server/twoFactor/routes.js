import { passwordSchema } from '@awaybook/rules/schemas/account';
import { byId } from '@awaybook/rules/schemas/fields';
import { confirmTwoFactorSchema } from '@awaybook/rules/schemas/twoFactor';
import { PROOF_LIMITS } from '../auth/limits.js';
import { route } from '../http/route.js';
import {
  beginSetup,
  confirmSetup,
  describeForMember,
  describeTwoFactor,
  renewBackupCodes,
  turnOffForMember,
  turnOffOwn,
} from './actions.js';

const withPassword = { caller: 'user', body: passwordSchema, limits: PROOF_LIMITS };

export const routes = [
  route('GET /two-factor', {
    summary: 'Whether two-factor is on, and how many backup codes are used',
    caller: 'user',
    handle: ctx => describeTwoFactor(ctx, ctx.user.id),
  }),
  route('POST /two-factor', {
    ...withPassword,
    summary: 'Get a setup key, its QR payload and backup codes, once',
    handle: (ctx, { body }) => beginSetup(ctx, body),
  }),
  route('POST /two-factor/confirm', {
    summary: 'Turn two-factor on with a first authenticator code',
    caller: 'user',
    body: confirmTwoFactorSchema,
    limits: PROOF_LIMITS,
    handle: (ctx, { body }) => confirmSetup(ctx, body),
  }),
  route('POST /two-factor/backup-codes', {
    ...withPassword,
    summary: 'Replace the backup codes',
    handle: (ctx, { body }) => renewBackupCodes(ctx, body),
  }),
  route('POST /two-factor/turn-off', {
    ...withPassword,
    summary: 'Turn two-factor off',
    handle: (ctx, { body }) => turnOffOwn(ctx, body),
  }),
  route('GET /members/:id/two-factor', {
    summary: 'Whether a member has two-factor on',
    caller: 'admin',
    params: byId,
    handle: (ctx, { params }) => describeForMember(ctx, params.id),
  }),
  route('DELETE /members/:id/two-factor', {
    summary: 'Turn two-factor off for a colleague who is locked out',
    caller: 'admin',
    params: byId,
    handle: (ctx, { params }) => turnOffForMember(ctx, params.id),
  }),
];
