import { usesTimeBank } from '@awaybook/rules/balances/leaveTypes';
import { isApproved, isLive } from '@awaybook/rules/coverage';
import { earlier, later } from '@awaybook/rules/dates';
import { distinct } from '@awaybook/rules/lists';
import { announceAbout, announceToEveryone } from '../live/announce.js';
import { retargetWeeks } from '../weeks/retarget.js';
import { refreshGiveBacks } from './giveBackDates.js';

// A deputy may read a week's history, so the cause names no type.
const CAUSE = 'an absence changed';

function scopeOf(requests) {
  const spans = requests.flatMap(each => [each, each.replaces, each.replacedBy]).filter(Boolean);
  const ends = spans.map(span => span.endDate);
  return {
    memberIds: distinct(requests.map(request => request.memberId)),
    from: spans.map(span => span.startDate).reduce(earlier),
    to: ends.includes(null) ? undefined : ends.reduce(later),
  };
}

/**
 * Brings give-backs, weeks' targets and open apps up to date after a change to requests. Takes each
 * of them both as it was and as it is.
 */
export async function followUp(ctx, requests) {
  const scope = scopeOf(requests);
  const approved = requests.filter(isApproved);
  const isAbsence = approved.some(request => request.kind !== 'wfh');
  const lowersTarget = isAbsence || requests.some(each => usesTimeBank(each) && isLive(each));

  if (isAbsence) await refreshGiveBacks(ctx, scope);
  if (lowersTarget) await retargetWeeks(ctx, { ...scope, cause: CAUSE });

  const kinds = ['requests', 'balances', 'approvals'];
  if (lowersTarget || approved.length > 0) kinds.push('weeks', 'reports');
  await announceAbout(ctx, scope.memberIds, kinds);
  if (approved.length > 0) await announceToEveryone(ctx, ['calendar']);
}
