// How an item reads in a list, waiting or decided.
import { countDates } from '@awaybook/rules/dates';
import { formatCount, formatDays, formatHours, formatWeek } from '@awaybook/rules/format';
import { distinct } from '@awaybook/rules/lists';
import { describeDates, describeHalves } from '@awaybook/rules/requests/wording';
import { deviceDate } from '../../utils/deviceDate';
import { joinFacts } from '../../utils/joinFacts';

function hoursOf({ totalHours, targetHours }) {
  if (totalHours === null) return null;
  return formatHours(totalHours) + (targetHours >= 0 ? ` of ${formatHours(targetHours)}` : '');
}

/** "Annual leave · 2 days" */
export function whatOf({ kind, request, week }) {
  if (week) return joinFacts('Week', hoursOf(week));
  const { leaveTypeName, days, replaces, giveBack } = request;
  if (kind === 'giveBack')
    return joinFacts('Sick during leave', giveBack && formatDays(giveBack.days));
  const purpose = kind === 'cancellation' ? 'Cancellation' : replaces && 'New dates';
  return joinFacts(purpose, leaveTypeName, !purpose && formatDays(days));
}

export function whenOf({ kind, request, isoWeek }, today) {
  if (isoWeek) return formatWeek(isoWeek, today);
  return kind === 'giveBack' && request.giveBack
    ? describeHalves(request.giveBack.halves, today)
    : describeDates(request, today);
}

const overdraws = ({ before, remaining }) => remaining < 0 && remaining < before;

/** What a reviewer should know before approving, in a word or two each. */
export function warningsOf({ shortDates, tightDates, balances }) {
  return [
    shortDates.length > 0 ? 'Team short' : tightDates.length > 0 && 'Team may be short',
    balances.some(overdraws) && `${balances.find(overdraws).name} below 0`,
  ].filter(Boolean);
}

// Longer than a weekend, or Monday would find every week tagged.
const LONG_WAIT_DAYS = 4;

export function notesOf({ overlaps, week, waitingSince }, today) {
  const waited = countDates(deviceDate(new Date(waitingSince)), today) - 1;
  const away = distinct(overlaps.map(overlap => overlap.memberId)).length;
  return [
    away > 0 && `${formatCount(away, 'other')} away`,
    week?.overtimeHours > 0 && `${formatHours(week.overtimeHours)} overtime`,
    waited >= LONG_WAIT_DAYS && `Waiting ${formatDays(waited)}`,
  ].filter(Boolean);
}

/** By kind: the two buttons, and what is said once each has been pressed. */
export const DECISION_WORDS = {
  leave: {
    yes: 'Approve',
    no: 'Reject',
    approved: 'Request approved',
    rejected: 'Request rejected',
  },
  week: { yes: 'Approve', no: 'Reject', approved: 'Week approved', rejected: 'Week rejected' },
  cancellation: {
    yes: 'Approve',
    no: 'Reject',
    approved: 'Cancellation approved',
    rejected: 'Cancellation rejected',
  },
  giveBack: {
    yes: 'Give days back',
    no: 'Keep as leave',
    approved: 'Days given back',
    rejected: 'Days kept as leave',
  },
};
