import { formatWeek } from '@awaybook/rules/format';
import { formatMinutes } from '@awaybook/rules/hours/wording';
import { announceAbout } from '../live/announce.js';
import { approvalPath, ownWeekPath } from '../notices/paths.js';
import { actorName, notify, notifyReviewers } from '../notices/send.js';

const TO_OWNER = {
  submitted: { kind: 'onBehalf', verb: 'submitted' },
  withdrawn: { kind: 'onBehalf', verb: 'withdrew' },
  approved: { kind: 'approved', verb: 'approved' },
  rejected: { kind: 'rejected', verb: 'rejected' },
  reopened: { kind: 'reopened', verb: 'reopened' },
};

/** Tells the owner what someone else did to their week, and the reviewers of one that now waits. */
export async function tellOfWeek(ctx, week, action) {
  const { memberId, isoWeek } = week;
  const dates = formatWeek(isoWeek, ctx.today);
  const { kind, verb } = TO_OWNER[action];

  await notify(ctx, [
    {
      memberId,
      kind,
      text: `${actorName(ctx)} ${verb} your week of ${dates}`,
      detail: week.comment,
      path: ownWeekPath(isoWeek),
    },
  ]);
  if (week.status === 'submitted') {
    await notifyReviewers(ctx, memberId, {
      kind: 'waiting',
      text: `${week.memberName}’s week of ${dates} is waiting for you`,
      detail: `${formatMinutes(week.workedMinutes)} of ${formatMinutes(week.targetMinutes)}`,
      path: approvalPath(week.id),
    });
  }
  await announceAbout(ctx, [memberId], ['weeks', 'approvals', 'balances', 'reports']);
}
