// What a request's page says first: where the request stands, and anything that needs a look.
import { formatDays } from '@awaybook/rules/format';
import { isWaiting } from '@awaybook/rules/requests/states';
import { describeDates, describeHalves } from '@awaybook/rules/requests/wording';
import { namesOf, whyThem } from '../approvals/reviewerWords';

function waiting({ status, reviewers, replaces }) {
  if (!isWaiting({ status })) return null;
  const meanwhile =
    status === 'pending'
      ? replaces && 'The old dates stay booked until these are approved.'
      : 'These days stay booked until the cancellation is approved.';
  return {
    tone: 'warning',
    icon: 'clock',
    title: `Waiting for ${namesOf(reviewers)}`,
    message: [whyThem(reviewers), meanwhile].filter(Boolean).join(' ') || undefined,
  };
}

function rejection({ status, history, reviewerName, reviewComment }) {
  const look = { tone: 'danger', icon: 'x-circle', message: `“${reviewComment}”` };
  if (status === 'rejected') return { ...look, title: `Rejected by ${reviewerName}` };
  const keptBooked = history[history.length - 1]?.action === 'cancellationRejected';
  return keptBooked && { ...look, title: `${reviewerName} rejected the cancellation` };
}

const newDates = ({ replacedBy }, today) =>
  replacedBy && {
    icon: 'repeat',
    title: replacedBy.status === 'pending' ? 'New dates are waiting' : 'The dates were changed',
    message: describeDates(replacedBy, today),
    link: { label: 'See the new dates', screen: 'Request', params: { id: replacedBy.id } },
  };

function sicknessOnLeave({ kind, giveBack, countsAs, reviewers }, today) {
  if (giveBack) {
    return {
      tone: 'warning',
      icon: 'clock',
      title: `Sick on ${formatDays(giveBack.days)} of leave`,
      message:
        `${describeHalves(giveBack.halves, today)} will count as leave until ` +
        `${namesOf(reviewers)} gives the time back.`,
    };
  }
  const kept = kind === 'sick' && countsAs.leave;
  return kept && { message: `${formatDays(kept)} of this fell on leave and stayed leave.` };
}

function countedOtherwise({ kind, days, countsAs: { sick = 0, leave = 0 } }) {
  if (kind === 'sick' || sick + leave === 0) return null;
  const rest = formatDays(days - sick - leave);
  return kind === 'leave'
    ? {
        tone: 'success',
        icon: 'rotate-ccw',
        title: `${formatDays(sick)} given back`,
        message: `That time counts as sickness, which leaves ${rest} of leave.`,
      }
    : {
        message: `Leave or sickness covers ${formatDays(
          sick + leave,
        )}, which leaves ${rest} at home.`,
      };
}

const deputy = ({ needsDeputy, startDate, endDate }) =>
  needsDeputy && {
    tone: 'accent',
    icon: 'user-check',
    title: 'Who approves while you are away?',
    message: 'A deputy can decide your people’s requests and weeks on these days.',
    link: { label: 'Name a deputy', screen: 'Deputies', params: { startDate, endDate } },
  };

const SOURCES = [waiting, rejection, newDates, sicknessOnLeave, countedOtherwise, deputy];

/** [{ tone?, icon?, title?, message?, link? }] */
export const newsOf = (request, today) =>
  SOURCES.map(source => source(request, today)).filter(Boolean);
