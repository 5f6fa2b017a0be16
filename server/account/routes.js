import {
  accountSchema,
  changeEmailSchema,
  changePasswordSchema,
  passwordSchema,
} from '@awaybook/rules/schemas/account';
import { PROOF_LIMITS } from '../auth/limits.js';
import { wholeList } from '../db/paging.js';
import { route } from '../http/route.js';
import { changeEmail, changePassword, editAccount, signOutOtherDevices } from './actions.js';
import { deleteAccount, previewDeletion } from './deletion.js';
import { describeCaller } from './me.js';
import { describeAccount, otherAdmins } from './queries.js';

const withPassword = { caller: 'user', limits: PROOF_LIMITS };

export const routes = [
  route('GET /me', {
    summary: 'Who is signed in, their organization and its date',
    caller: 'user',
    handle: describeCaller,
  }),
  route('GET /account', {
    summary: 'The account and its choice of e-mails',
    caller: 'user',
    handle: describeAccount,
  }),
  route('PATCH /account', {
    summary: 'Change the name, or turn notices by e-mail on or off',
    caller: 'user',
    body: accountSchema,
    handle: (ctx, { body }) => editAccount(ctx, body),
  }),
  route('POST /account/email', {
    ...withPassword,
    summary: 'Change the address that the account signs in with',
    body: changeEmailSchema,
    handle: (ctx, { body }) => changeEmail(ctx, body),
  }),
  route('POST /account/password', {
    ...withPassword,
    summary: 'Change the password, which signs all other devices out',
    body: changePasswordSchema,
    handle: (ctx, { body }) => changePassword(ctx, body),
  }),
  route('POST /account/sign-out-others', {
    summary: 'Sign all other devices out',
    caller: 'user',
    handle: signOutOtherDevices,
  }),
  route('GET /account/deletion', {
    summary: 'What deleting the account would do',
    caller: 'user',
    handle: previewDeletion,
  }),
  route('POST /account/deletion', {
    ...withPassword,
    summary: 'Delete the account, and its organization if nobody else belongs to it',
    body: passwordSchema,
    exclusive: true,
    session: 'ends',
    handle: (ctx, { body }) => deleteAccount(ctx, body),
  }),
  route('GET /admins', {
    summary: 'The admins whom the caller can ask for help',
    handle: async ctx => wholeList(await otherAdmins(ctx)),
  }),
];
