import { brokenRule } from './general.js';

export const alreadyMember = name =>
  brokenRule(
    'already_member',
    `You belong to ${name} already, and an account can be in one organization only.`,
  );

export const unknownTimeZone = () =>
  brokenRule('unknown_time_zone', 'Choose a time zone from the list.', 'timeZone');

export const leaveYearFixed = () =>
  brokenRule(
    'leave_year_fixed',
    'Leave has been booked, so the leave year can no longer move.',
    'leaveYearStartMonth',
  );

export const timeBankInUse = () =>
  brokenRule(
    'time_bank_in_use',
    'Time off in lieu has been booked, so the time bank must stay on.',
    'timeBankFrom',
  );

export const firstWorkWeek = () =>
  brokenRule('first_work_week', 'The first work week stays. Change it from a date instead.');
