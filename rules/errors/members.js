import { brokenRule } from './general.js';

export const lastAdmin = field =>
  brokenRule(
    'last_admin',
    'The organization needs an admin who can sign in and is not leaving. Make someone else an admin first.',
    field,
  );

export const addressInUse = name =>
  brokenRule(
    'address_in_use',
    `${name} has this address already. Open their page, or use another address.`,
    'email',
  );

export const signInAddress = name =>
  brokenRule(
    'sign_in_address',
    `${name} signs in with this address. Only they can change it, under Account.`,
    'email',
  );

export const ownApprover = () =>
  brokenRule('own_approver', 'Nobody is their own approver. Choose someone else.', 'approverId');

export const cannotApprove = (name, field) =>
  brokenRule(
    'cannot_approve',
    `${name} is not an approver. Give them that role first, or choose someone else.`,
    field,
  );

export const hasLeft = (name, field) =>
  brokenRule('has_left', `${name} has left. Reactivate them first.`, field);

export const leavesBeforeStart = field =>
  brokenRule('leaves_before_start', 'The leaving date must be on or after the start date.', field);

export const hasRecords = name =>
  brokenRule(
    'has_records',
    `${name} has signed in or has records, which must stay. Deactivate them instead.`,
  );

export const teamNameTaken = () =>
  brokenRule('name_taken', 'There is a team with this name already. Use another.', 'name');
