import { formatDate, formatDays, formatHours } from '../format.js';
import { brokenRule } from './general.js';

const overBalance = message => brokenRule('over_balance', message);

/** `before` and `after` are the balances of the year that the request would overdraw. */
export function balanceTooLow({ name }, before, after, { yearName, today, holdsOldDates }) {
  const needed = after.used + after.pending - before.used - before.pending;
  if (after.carriedOver < before.carriedOver) {
    return overBalance(
      `${name} in ${yearName} relies on days carried over. This would leave that year’s balance ` +
        `${formatDays(-after.atYearEnd)} short. Pick fewer days, or cancel some in ${yearName}.`,
    );
  }
  const needs = `This needs ${formatDays(needed)}, but the ${name} balance for ${yearName}`;
  if (after.expiring > 0) {
    return overBalance(
      `${needs} is ${formatDays(-after.atYearEnd)} short for these dates: carried-over days ` +
        `must be taken by ${formatDate(after.useBy, today)}. Pick fewer or earlier days.`,
    );
  }
  const usualAdvice = before.remaining > 0 ? 'Pick fewer days' : 'Ask an admin about the allowance';
  const advice = holdsOldDates
    ? 'The old dates count until this is approved, so cancel them first'
    : usualAdvice;
  return overBalance(`${needs} has ${formatDays(before.remaining)} left. ${advice}.`);
}

export const notBuiltUpYet = ({ name }, { date, shortDays }, today) =>
  overBalance(
    `${name} builds up month by month, and on ${formatDate(date, today)} the balance would be ` +
      `${formatDays(shortDays)} short. Pick fewer or later days.`,
  );

export const bankTooLow = (before, after) =>
  overBalance(
    `This needs ${formatHours(before - after)}, but the time bank’s balance is ` +
      `${formatHours(before)}. Extra hours count once their week is approved.`,
  );

export const bankNotStarted = (since, today) =>
  brokenRule(
    'time_bank_not_started',
    since
      ? `The time bank runs from ${formatDate(since, today)}. Pick a date from then on.`
      : 'Time off in lieu needs the time bank. Ask an admin to start it.',
  );

export const typeNameTaken = ({ name, archived }) =>
  brokenRule(
    'name_taken',
    archived
      ? `An archived type is called ${name}. Restore it, or choose another name.`
      : `There is a type called ${name} already. Choose another name.`,
    'name',
  );

export const bankTypeMustBeLeave = () =>
  brokenRule('invalid', 'Only leave can be paid for from the time bank.', 'source');

export const fixedOnceUsed = ({ name }, field) =>
  brokenRule(
    'type_in_use',
    `${name} has been used, so what it is and how it is counted are fixed. Add a new type instead.`,
    field,
  );

export const usedTypeStays = ({ name }) =>
  brokenRule('type_in_use', `${name} has been used, so it cannot be deleted. Archive it instead.`);

export const lastOfItsSort = purpose =>
  brokenRule('last_type', `This is the only type for ${purpose}. Add another one first.`);

export const typeHasNoBalance = ({ name }) =>
  brokenRule('no_balance', `${name} has no balance. Choose a type that has one.`, 'leaveTypeId');

export const typeHasNoAllowance = ({ name }) =>
  brokenRule(
    'no_allowance',
    `${name} has no allowance. Choose a type that has one.`,
    'leaveTypeId',
  );

export const reversalIsFinal = () =>
  brokenRule('reversal_is_final', 'A reversal cannot be reversed. Add a new adjustment instead.');
