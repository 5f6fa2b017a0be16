import { brokenRule, notAllowed } from './general.js';

export const ownDeputy = () =>
  brokenRule('own_deputy', 'Nobody can be their own deputy. Choose someone else.', 'deputyId');

export const cannotBeDeputy = name =>
  brokenRule(
    'cannot_be_deputy',
    `${name} cannot decide on requests. Choose an approver or an admin who has signed up.`,
    'deputyId',
  );

export const needsNoDeputy = name =>
  brokenRule('needs_no_deputy', `${name} is not an approver, so needs no deputy.`, 'memberId');

export const alreadyDeputy = name =>
  brokenRule(
    'already_deputy',
    `${name} is already the deputy on some of these days. Remove that first, or pick other days.`,
    'deputyId',
  );

export const notYourDeputy = () =>
  notAllowed('Only an admin can name or remove another approver’s deputy.');
