// What follows from changes to members. Each revision is a member `before` and `after`, and a new
// member's `before` has no id.
import { addDays } from '@awaybook/rules/dates';
import { newLastDay } from '@awaybook/rules/members';
import { isCurrent } from '@awaybook/rules/roles';
import { settleUnreviewed } from '../approvals/unreviewed.js';
import { dropInvitesTo, matchInviteRoles } from '../invites/queries.js';
import { announceAbout, announceTo, announceToEveryone } from '../live/announce.js';
import { cancelLeaveAfter, endOpenSickness } from '../requests/leaving.js';
import { recountRequests } from '../requests/recount.js';

export const changing = (revisions, ...fields) =>
  revisions.filter(({ before, after }) => fields.some(field => before[field] !== after[field]));

/** An open invitation must not outlive its address or its member, nor hand out an old role. */
async function keepInvitesTrue(ctx, revisions) {
  const ended = revisions.filter(
    ({ before, after }) =>
      before.email && (before.email !== after.email || !isCurrent(after, ctx.today)),
  );
  await dropInvitesTo(
    ctx,
    ended.map(({ before }) => before.email),
  );
  await matchInviteRoles(
    ctx,
    changing(revisions, 'role', 'email').map(({ after }) => after.id),
  );
}

async function cancelLaterLeave(ctx, revisions) {
  const cancelled = [];
  for (const { before, after } of revisions) {
    const lastDay = newLastDay(before, after, ctx.today);
    if (lastDay) cancelled.push(...(await cancelLeaveAfter(ctx, after, lastDay)));
  }
  return cancelled;
}

async function endSicknessBeforeGaps(ctx, revisions) {
  for (const { after } of changing(revisions, 'gaps')) {
    await endOpenSickness(ctx, after, addDays(after.gaps.at(-1).from, -1));
  }
}

async function recount(ctx, revisions) {
  const redated = changing(revisions, 'startDate', 'endDate', 'active');
  const touched = new Set([...redated, ...changing(revisions, 'holidayCalendarId')]);
  if (touched.size === 0) return [];
  return recountRequests(ctx, {
    memberIds: [...touched].map(({ after }) => after.id),
    cause: redated.length > 0 ? 'the dates of employment changed' : 'the holiday calendar changed',
  });
}

function announce(ctx, revisions) {
  const members = revisions.map(({ after }) => after);
  const regrouped = changing(revisions, 'name', 'teamId').some(({ before }) => before.id);
  return Promise.all([
    announceToEveryone(ctx, ['members', 'teams', 'approvals', 'deputies', 'reports']),
    regrouped && announceToEveryone(ctx, ['calendar']),
    announceAbout(
      ctx,
      members.map(member => member.id),
      ['me', 'invites'],
    ),
    // Someone who is back is not yet listening as a member.
    announceTo(ctx, members.map(member => member.userId).filter(Boolean), ['me']),
  ]);
}

export async function followUpRevisions(ctx, revisions) {
  await keepInvitesTrue(ctx, revisions);

  const ofExisting = revisions.filter(({ before }) => before.id);
  const cancelled = await cancelLaterLeave(ctx, ofExisting);
  await endSicknessBeforeGaps(ctx, ofExisting);
  const recounted = await recount(ctx, ofExisting);
  if (changing(ofExisting, 'role', 'active', 'endDate').length > 0) await settleUnreviewed(ctx);
  await announce(ctx, revisions);
  return { cancelled, recounted };
}
