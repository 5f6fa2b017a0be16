import { alreadyChanged } from '../errors/general.js';
import { clockAlreadyRunning, weekLocked, weekMovedOn } from '../errors/hours.js';
import { isRunning } from './entries.js';

const STEPS = {
  submit: { from: ['draft', 'rejected'], to: 'submitted' },
  withdraw: { from: ['submitted'], to: 'draft' },
  approve: { from: ['submitted'], to: 'approved' },
  reject: { from: ['submitted'], to: 'rejected' },
  reopen: { from: ['approved'], to: 'draft' },
};

export const isLocked = status => status === 'submitted' || status === 'approved';

/** Whether a week has hours, and no running clock or empty working day to wait for. */
export const isWorkedThrough = ({ days, entries }, today) =>
  entries.length > 0 &&
  !entries.some(isRunning) &&
  days.every(day => day.date < today || day.workedMinutes > 0 || !day.targetMinutes);

export function assertUnlocked(status) {
  if (isLocked(status)) throw weekLocked(status);
}

/**
 * The status that a step leads to. Each step raises the week's version, so `seenVersion` tells a
 * week that was withdrawn, edited and submitted again from the one that the caller looked at.
 */
export function statusAfter(step, week, seenVersion = week.version) {
  if (!STEPS[step].from.includes(week.status)) throw weekMovedOn(week.status);
  if (seenVersion !== week.version) throw alreadyChanged();
  const clock = week.entries.find(isRunning);
  if (clock) throw clockAlreadyRunning(clock);
  return STEPS[step].to;
}
