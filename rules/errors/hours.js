import { formatDate } from '../format.js';
import { formatEntry } from '../hours/wording.js';
import { brokenRule, stale } from './general.js';

export const endNotAfterStart = () =>
  brokenRule(
    'end_not_after_start',
    'Pick an end after the start, or turn on “Ends the next day”.',
    'end',
  );

export const skippedByClocks = () =>
  brokenRule(
    'skipped_by_clocks',
    'The clocks went forward over these times. Check the start and the end.',
    'end',
  );

export const breakTooLong = () =>
  brokenRule('break_too_long', 'Shorten the break: it leaves no time worked.', 'breakMinutes');

export const entryTooLong = () =>
  brokenRule('entry_too_long', 'An entry holds 24 hours at most. Pick an earlier end.', 'end');

export const entriesOverlap = other =>
  brokenRule(
    'entries_overlap',
    `This overlaps the entry of ${formatEntry(other, other.date)}. Change the times.`,
    'start',
  );

export const clockAlreadyRunning = ({ date, start }) =>
  brokenRule(
    'clock_running',
    `The clock has been running since ${start} on ${formatDate(date, date)}. Clock out first.`,
    'end',
  );

export const weekLocked = status =>
  brokenRule(
    'week_locked',
    status === 'approved'
      ? 'This week is approved and locked. It has to be reopened before its entries can change.'
      : 'This week is submitted and locked. Withdraw it to change its entries.',
    'date',
  );

export const entryOfAnotherPerson = () =>
  brokenRule('entry_of_another_person', 'This entry belongs to someone else.', 'memberId');

/** `current` is the entry as it now stands, or null where it has been deleted. */
export const staleEntry = current =>
  stale(`This entry was ${current ? 'changed' : 'deleted'} somewhere else in the meantime.`, {
    current,
  });

const WEEK_STANDINGS = {
  draft: 'This week has not been submitted, or was withdrawn.',
  submitted: 'This week is already submitted and waiting.',
  approved: 'This week has already been approved.',
  rejected: 'This week has already been rejected.',
};

export const weekMovedOn = status => stale(WEEK_STANDINGS[status]);
