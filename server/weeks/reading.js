import { notAllowed } from '@awaybook/rules/errors/general';
import { reviewersOf } from '../access/routing.js';
import { memberToSee, standingTowards } from '../access/standing.js';
import { pageOf } from '../db/paging.js';
import { isMaskedFor, mayReopen, mondayWithinReach } from './access.js';
import { historyOfWeek, presentWeek, presentWeeks } from './present.js';
import { blankWeek, findWeek, weeksOf } from './queries.js';

export async function readWeek(ctx, isoWeek, memberId) {
  const standing = await standingTowards(ctx, memberId);
  const { member, isSelf } = standing;
  const monday = mondayWithinReach(isoWeek, ctx.today);
  const stored = await findWeek(ctx, member.id, monday);
  const row = { ...(stored ?? blankWeek(member, monday)), masked: isMaskedFor(standing) };

  const canDecide =
    row.status === 'submitted' && !isSelf && standing.mayDecide({ confidential: false });
  if (row.masked && !canDecide) {
    throw notAllowed('Only this person, their approver and the admins can see this week.');
  }

  const [week, history, canReopen, reviewers] = await Promise.all([
    presentWeek(ctx, row),
    historyOfWeek(ctx, row),
    row.status === 'approved' && mayReopen(ctx, standing, row),
    row.status === 'submitted' ? reviewersOf(ctx, member.id, { confidential: false }) : [],
  ]);
  return { ...week, history, reviewers, canEdit: !row.masked, canDecide, canReopen };
}

export async function listWeeks(ctx, { memberId, cursor, limit }) {
  const member = await memberToSee(ctx, memberId);
  const rows = await weeksOf(ctx, member.id, { before: cursor?.[0], limit: limit + 1 });
  const page = pageOf(rows, limit, row => [row.monday]);
  const weeks = await presentWeeks(ctx, page.items);
  return { ...page, items: weeks.map(({ days, entries, ...totals }) => totals) };
}
