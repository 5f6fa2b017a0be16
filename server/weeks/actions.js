import { notAllowed } from '@awaybook/rules/errors/general';
import { statusAfter } from '@awaybook/rules/hours/weekStates';
import { indexById } from '@awaybook/rules/lists';
import { needsReviewer } from '../access/routing.js';
import { memberToActFor, standingToDecide, standingTowards } from '../access/standing.js';
import { recordHistory } from '../history/history.js';
import { isMaskedFor, mayReopen, mondayWithinReach } from './access.js';
import { tellOfWeeks } from './notices.js';
import { presentWeek } from './present.js';
import { ensureWeek, writeStatus } from './queries.js';

async function loadWeek(ctx, member, isoWeek, { masked } = {}) {
  const row = await ensureWeek(ctx, member.id, mondayWithinReach(isoWeek, ctx.today));
  return presentWeek(ctx, { ...row, masked });
}

/** Gives presented weeks, whose members are locked, one status and one line of history each. */
export async function moveWeeks(ctx, weeks, { action, ...outcome }) {
  if (weeks.length === 0) return [];
  const written = indexById(await writeStatus(ctx, weeks, outcome));
  const moved = weeks.map(week => ({ ...week, ...written.get(week.id) }));
  await recordHistory(
    ctx,
    weeks.map(week => ({ subjectId: week.id, action, comment: outcome.comment })),
  );
  await tellOfWeeks(ctx, moved, action);
  return moved;
}

const moveWeek = async (ctx, week, move) => (await moveWeeks(ctx, [week], move))[0];

export async function submitWeek(ctx, isoWeek, { memberId, version }) {
  const member = await memberToActFor(ctx, memberId);
  const week = await loadWeek(ctx, member, isoWeek);
  const waiting = statusAfter('submit', week, version);
  const status = (await needsReviewer(ctx, member.id)) ? waiting : 'approved';
  return moveWeek(ctx, week, { action: 'submitted', status });
}

export async function withdrawWeek(ctx, isoWeek, { memberId, version }) {
  const member = await memberToActFor(ctx, memberId);
  const week = await loadWeek(ctx, member, isoWeek);
  return moveWeek(ctx, week, {
    action: 'withdrawn',
    status: statusAfter('withdraw', week, version),
  });
}

const reviewBy = (ctx, comment) => ({ reviewerId: ctx.member.id, comment: comment || null });

const decide =
  step =>
  async (ctx, isoWeek, { memberId, version, comment }) => {
    const standing = await standingToDecide(ctx, memberId);
    const week = await loadWeek(ctx, standing.member, isoWeek, { masked: isMaskedFor(standing) });
    const status = statusAfter(step, week, version);
    return moveWeek(ctx, week, { action: status, status, ...reviewBy(ctx, comment) });
  };

export const approveWeek = decide('approve');
export const rejectWeek = decide('reject');

export async function reopenWeek(ctx, isoWeek, { memberId, version, comment }) {
  const standing = await standingTowards(ctx, memberId, { lock: true });
  const week = await loadWeek(ctx, standing.member, isoWeek, { masked: isMaskedFor(standing) });
  if (!(await mayReopen(ctx, standing, week))) {
    throw notAllowed('Only the approver or an admin can reopen this week.');
  }
  const status = statusAfter('reopen', week, version);
  return moveWeek(ctx, week, { action: 'reopened', status, ...reviewBy(ctx, comment) });
}
