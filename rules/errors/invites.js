import { brokenRule } from './general.js';

export const alreadySignsIn = name =>
  brokenRule('already_joined', `${name} has joined with this address already.`, 'email');

export const unknownInvite = () =>
  brokenRule(
    'wrong_code',
    'This code is not valid. Check it against your latest invitation, or ask for a new one.',
    'code',
  );

export const expiredInvite = () =>
  brokenRule(
    'expired_code',
    'This invitation has expired. Ask your admin to send it again.',
    'code',
  );

export const inviteForAnother = email =>
  brokenRule(
    'wrong_address',
    `This invitation is for another address. Sign in with that one, or ask your admin to invite ${email}.`,
    'code',
  );

export const unconfirmedDeletion = name =>
  brokenRule(
    'confirm_deletion',
    `Joining deletes ${name} and everything in it. Confirm that first.`,
  );
