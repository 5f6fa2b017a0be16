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

function noticeToOwner(ctx, { memberId, isoWeek, comment }, { kind, verb }) {
  const text = `${actorName(ctx)} ${verb} your week of ${formatWeek(isoWeek, ctx.today)}`;
  return { memberId, kind, text, detail: comment, path: ownWeekPath(isoWeek) };
}

const noticeToReviewers = (ctx, week) => ({
  memberId: week.memberId,
  kind: 'waiting',
  text: `${week.memberName}’s week of ${formatWeek(week.isoWeek, ctx.today)} is waiting for you`,
  detail: `${formatMinutes(week.workedMinutes)} of ${formatMinutes(week.targetMinutes)}`,
  path: approvalPath(week.id),
});

/** Tells the owners what someone else did to their weeks, and the reviewers of those that now wait. */
export async function tellOfWeeks(ctx, weeks, action) {
  await notify(
    ctx,
    weeks.map(week => noticeToOwner(ctx, week, TO_OWNER[action])),
  );
  await notifyReviewers(
    ctx,
    weeks.filter(week => week.status === 'submitted').map(week => noticeToReviewers(ctx, week)),
  );
  const owners = weeks.map(week => week.memberId);
  await announceAbout(ctx, owners, ['weeks', 'approvals', 'balances', 'reports']);
}
